import { Amount, Button, Card, Divider, EntryRow, Gone, Loaded, Page, SectionTitle, SumLine } from '@/components/ui';
import { useAsk } from '@/context/AskContext';
import { useAct } from '@/hooks/useAct';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import { unitsPhrase } from '@/rules/wages';
import { useDeleteRecordMutation } from '@/store/records';
import { useSettlementQuery } from '@/store/wages';
import type { ScreenProps } from '@/types/routes';

export function Settlement({ route }: ScreenProps<'Settlement'>) {
  const { id } = route.params;
  const { t, say, day } = useWords();
  const [go, ask, act] = [useGo(), useAsk(), useAct()];
  const [remove] = useDeleteRecordMutation();
  const query = useSettlementQuery(id);
  const title = t('wages.payment');
  if (!query.data)
    return (
      <Page title={title}>
        <Loaded query={query}>{() => <Gone />}</Loaded>
      </Page>
    );

  const { worker, date, gross, advanceRecovered, cash, currency, days } = query.data;
  const paid = { amount: cash, currency };

  async function undo() {
    const sure = await ask({
      title: t('wages.undoQuestion'),
      subject: say([worker.name, paid, day(date)]),
      message: t('wages.undoHint'),
      confirm: t('wages.undoPayment'),
      danger: true,
    });
    if (sure && (await act(remove({ table: 'settlements', id }), t('wages.paymentUndone')))) go.back();
  }

  return (
    <Page
      title={title}
      subtitle={say([worker.name, day(date)])}
      hero={{ label: t('wages.cashPaid'), figure: say(paid) }}
      footer={<Button kind="outline" icon="arrow-undo" label={t('wages.undoPayment')} onPress={undo} />}
    >
      {advanceRecovered !== '0' && (
        <Card>
          <SumLine label={t('wages.wage')} amount={gross} currency={currency} />
          <SumLine label={t('wages.lessAdvance')} amount={advanceRecovered} currency={currency} sign="-" />
          <Divider />
          <SumLine total label={t('wages.cashPaid')} {...paid} />
        </Card>
      )}
      <SectionTitle title={t('wages.daysWorked')} aside={t('wages.days', { count: days.length })} />
      <Card rows>
        {days.map((work) => (
          <EntryRow
            key={work.id}
            title={work.date ? day(work.date) : t('wages.dayDeleted')}
            detail={say(unitsPhrase(work.units))}
            end={<Amount amount={work.amount} currency={currency} />}
          />
        ))}
      </Card>
    </Page>
  );
}
