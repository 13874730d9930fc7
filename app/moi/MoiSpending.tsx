import { outcomeOf } from '@/components/moi/EventMoney';
import { WithEvent } from '@/components/moi/WithEvent';
import { Button, EmptyList, LineRow, ListPage, Working } from '@/components/ui';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import type { EventResult } from '@/services/moi/spending';
import { useMoiResultsQuery } from '@/store/moi';
import { useTransactionsInfiniteQuery } from '@/store/money';
import type { ScreenProps } from '@/types/routes';
import type { WorkingLine } from '@/types/working';

const PARTS = [
  ['received', '+'],
  ['otherIncome', '+'],
  ['given', '-'],
  ['spending', '-'],
] as const;

function workingOf(result: EventResult): WorkingLine[] {
  const { kind, money } = outcomeOf(result);
  return [
    ...PARTS.filter(([id]) => result[id] !== '0').map(([id, sign]): WorkingLine => ({
      id,
      title: { key: `moi.${id}` },
      money: { ...money, amount: result[id] },
      sign,
    })),
    { id: kind, title: { key: `moi.${kind}` }, money, sum: 'total' },
  ];
}

export function MoiSpending({ route }: ScreenProps<{ eventId: string }>) {
  const { eventId } = route.params;
  const { t, say } = useWords();
  const go = useGo();
  const { data: results = [] } = useMoiResultsQuery(eventId);
  const query = useTransactionsInfiniteQuery({ period: '', eventId });
  const outcome = results[0] && outcomeOf(results[0]);
  return (
    <WithEvent id={eventId}>
      {(event) => (
        <ListPage
          title={t('moi.spending')}
          subtitle={say([event.title, { day: event.date }])}
          hero={outcome && { label: t(`moi.${outcome.kind}`), figure: say(outcome.money) }}
          footer={
            <Button
              icon="add"
              label={t('moi.addSpending')}
              onPress={() => go.to({ screen: 'TransactionForm', params: { eventId } })}
            />
          }
          query={query}
          row={(line) => <LineRow line={line} />}
          empty={<EmptyList icon="receipt" title={t('moi.noSpending')} hint={t('moi.noSpendingHint')} />}
        >
          {results.map((result) => (
            <Working key={result.currency} lines={workingOf(result)} />
          ))}
        </ListPage>
      )}
    </WithEvent>
  );
}
