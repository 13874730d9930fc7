import { Button, Card, Row } from '@/components/ui';
import { useAct } from '@/hooks/useAct';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import { billAnswer } from '@/rules/bills';
import type { ScheduledDue } from '@/rules/schedule';
import type { Bill } from '@/services/bills/bills';
import { usePayBillMutation, useSkipBillMutation } from '@/store/bills';

import { DueDate } from './DueDate';

export function BillDueCard({ bill, due, first }: { bill: Bill; due: ScheduledDue; first: boolean }) {
  const { t, say } = useWords();
  const go = useGo();
  const act = useAct();
  const [pay] = usePayBillMutation();
  const [skip] = useSkipBillMutation();
  const { label, form } = billAnswer(bill, due);
  return (
    <Card testID="bill-due">
      <DueDate day={due.date} />
      <Button
        kind={first ? 'solid' : 'mint'}
        icon="mdi:check-bold"
        label={say(label)}
        onPress={() => act(pay(form.params), t('common.saved'))}
      />
      <Row wrap gap="none" style={{ justifyContent: 'space-around' }}>
        <Button kind="text" label={t('common.otherAmount')} onPress={() => go.to(form)} />
        <Button kind="text" label={t('bills.skip')} onPress={() => act(skip(form.params), t('bills.skipped'))} />
      </Row>
    </Card>
  );
}
