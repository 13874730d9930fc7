import { BillDueCard } from '@/components/bills/BillDueCard';
import { RecordMenu } from '@/components/records/RecordMenu';
import { AppText, LineRow, ListPage, Notice, RecordPage, SectionTitle, Tag } from '@/components/ui';
import { useAsk } from '@/context/AskContext';
import { useAct } from '@/hooks/useAct';
import { useWords } from '@/hooks/useWords';
import { repeatPhrase } from '@/rules/bills';
import { formatMoney } from '@/rules/money';
import type { Bill as BillRecord } from '@/services/bills/bills';
import type { AnsweredDue } from '@/services/bills/payments';
import { useBillHistoryInfiniteQuery, useBillQuery, useUnskipBillMutation } from '@/store/bills';
import type { ScreenProps } from '@/types/routes';

const DUES_SHOWN = 6;

function BillView({ bill }: { bill: BillRecord }) {
  const { t, say } = useWords();
  const ask = useAsk();
  const act = useAct();
  const [unskip] = useUnskipBillMutation();
  const { id, title, endsOn, overdue, coming } = bill;
  const dues = overdue.length > 0 || (endsOn && coming.date > endsOn) ? overdue : [coming];

  async function askToUnskip(skip: AnsweredDue) {
    const question = {
      title: t('bills.unskipQuestion'),
      subject: say([title, skip.title]),
      confirm: t('bills.unskip'),
    };
    if (await ask(question)) await act(unskip(skip.id), t('common.saved'));
  }

  return (
    <ListPage
      title={title}
      subtitle={t(`common.${bill.kind}`)}
      hero={{
        label: t('bills.usualAmount'),
        figure: formatMoney(bill),
        tags: (
          <>
            <Tag tone="band" label={say(repeatPhrase(bill))} />
            {endsOn ? <Tag tone="band" label={t('bills.until', { day: { day: endsOn } })} /> : null}
          </>
        ),
      }}
      actions={<RecordMenu record={{ table: 'bills', id }} edit={{ screen: 'BillForm', params: { id } }} />}
      query={useBillHistoryInfiniteQuery(id)}
      row={(line) => <LineRow line={line} undated onPress={line.skipped && (() => askToUnskip(line))} />}
      empty={<AppText color="soft">{t('bills.noHistory')}</AppText>}
    >
      {dues.slice(0, DUES_SHOWN).map((due, index) => (
        <BillDueCard key={due.date} bill={bill} due={due} first={index === 0} />
      ))}
      {dues.length > DUES_SHOWN && (
        <Notice tone="warn" text={t('bills.moreOverdue', { number: dues.length - DUES_SHOWN })} />
      )}
      {dues.length === 0 && <Notice tone="good" icon="checkmark-circle" text={t('bills.ended')} />}
      <SectionTitle title={t('bills.history')} />
    </ListPage>
  );
}

export function Bill({ route }: ScreenProps<{ id: string }>) {
  return (
    <RecordPage title={useWords().t('bills.short')} query={useBillQuery(route.params.id)}>
      {(bill) => <BillView bill={bill} />}
    </RecordPage>
  );
}
