import { Amount, Button, Card, EntryRow, Page, RecordPage, SectionTitle, Working } from '@/components/ui';
import { useAsk } from '@/context/AskContext';
import { useAct } from '@/hooks/useAct';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import { paymentWorking, unitsPhrase } from '@/rules/wages';
import type { PaidSettlement } from '@/services/wages/settlements';
import { useDeleteRecordMutation } from '@/store/records';
import { useSettlementQuery } from '@/store/wages';
import type { ScreenProps } from '@/types/routes';

export function Settlement({ route }: ScreenProps<{ id: string }>) {
  return (
    <RecordPage title={useWords().t('wages.payment')} query={useSettlementQuery(route.params.id)}>
      {(settlement) => <SettlementPage settlement={settlement} />}
    </RecordPage>
  );
}

function SettlementPage({ settlement }: { settlement: PaidSettlement }) {
  const { id, worker, date, advanceRecovered, cash, currency, days } = settlement;
  const { t, say, day } = useWords();
  const [go, ask, act] = [useGo(), useAsk(), useAct()];
  const [remove] = useDeleteRecordMutation();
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
      title={t('wages.payment')}
      subtitle={say([worker.name, day(date)])}
      hero={{ label: t('wages.cashPaid'), figure: say(paid) }}
      footer={<Button kind="outline" icon="arrow-undo" label={t('wages.undoPayment')} onPress={undo} />}
    >
      {advanceRecovered !== '0' && <Working lines={paymentWorking(settlement)} />}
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
