import { EmptyList, ListPage, RecordPage, WorkingRow } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import { planPhrase, turnPhrase } from '@/rules/loan';
import { useDebtScheduleQuery } from '@/store/loans';
import type { ScreenProps } from '@/types/routes';
import type { HeadedLine } from '@/types/working';

const row = (line: HeadedLine) => <WorkingRow line={line} />;

export function Schedule({ route }: ScreenProps<{ debtId: string }>) {
  const { t, say } = useWords();
  const query = useDebtScheduleQuery(route.params.debtId);
  return (
    <RecordPage title={t('loans.schedule')} query={query}>
      {({ name, plan, currency, turns }) => {
        const inOrder = [
          ...turns.filter(({ state }) => state !== 'paid'),
          ...turns.filter(({ state }) => state === 'paid').reverse(),
        ];
        const lines = inOrder.map(({ number, date, amount, left, state }, index): HeadedLine => ({
          id: String(index),
          heading: { key: `loans.turn_${state}` },
          title: { day: date },
          notes: [
            [
              plan && turnPhrase(plan, number),
              state !== 'paid' && left !== amount ? t('loans.leftOf', { amount: { amount, currency } }) : null,
            ],
          ],
          money: { amount: state === 'paid' ? amount : left, currency },
        }));
        return (
          <ListPage
            title={t('loans.schedule')}
            subtitle={say([name, plan && planPhrase(plan, currency)])}
            query={{ ...query, data: lines }}
            heading={(line) => say(line.heading)}
            row={row}
            empty={<EmptyList icon="calendar" title={t('loans.noTurns')} hint={t('loans.noTurnsHint')} />}
          />
        );
      }}
    </RecordPage>
  );
}
