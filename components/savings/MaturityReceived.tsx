import { Button, Notice } from '@/components/ui';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import { useMaturityQuery } from '@/store/savings';

/** What a deposit or a policy has paid out or, while that is `awaited`, the way to record it. */
export function MaturityReceived({ savingId, awaited }: { savingId: string; awaited: boolean }) {
  const { t, say } = useWords();
  const go = useGo();
  const { data } = useMaturityQuery(savingId);
  const open = () => go.to({ screen: 'MaturityForm', params: { savingId } });
  if (!data?.received)
    return data && awaited && <Button kind="outline" icon="cash" label={t('savings.recordReceived')} onPress={open} />;
  const { date, amount, currency } = data.received;
  return (
    <Notice
      tone="good"
      icon="checkmark-circle"
      text={say([t('bills.answer_income', { amount: { amount, currency } }), { day: date }])}
      action={{ label: t('common.edit'), onPress: open }}
    />
  );
}
