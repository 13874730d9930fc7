// What the page of a loan or a pledge has to say before its figures.
import { AnswerButtons } from '@/components/records/AnswerButtons';
import { AppText, Button, Card, Column, EntryRow, Notice } from '@/components/ui';
import { useAct } from '@/hooks/useAct';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import { countdown } from '@/rules/dues';
import { arrearsPhrase, turnPhrase } from '@/rules/loan';
import type { DebtDetail } from '@/services/loans/detail';
import { useSetOverpaymentMutation } from '@/store/loans';

import { QuestionCard } from './DebtQuestions';
import { STATUS_LOOKS } from './DebtRow';

function Status({ status, debt, balance, asOf }: DebtDetail) {
  const { t, say, day } = useWords();
  if (status === 'open') return null;
  const lost = { amount: balance.writtenOff, currency: debt.currency };
  const text = balance.endedOn
    ? say([
        t('loans.endedOn', { status: t(`loans.${status}`), day: day(balance.endedOn) }),
        lost.amount === '0' ? t('loans.reopenHint') : [debt.closedOn ? null : t('loans.writtenOff'), lost],
      ])
    : say(countdown(debt.dueDate!, asOf));
  return <Notice {...STATUS_LOOKS[status]} text={text} />;
}

/** Net worth counts a pledge's gold only while it is with the lender. */
function GoldAfterwards({ status, debt }: DebtDetail) {
  const { t } = useWords();
  const go = useGo();
  const said = debt.kind === 'pledge' && debt.goldInAssets;
  if (!((status === 'redeemed' && said === 'no') || (status === 'lapsed' && said === 'yes'))) return null;
  const onPress = () => go.to({ screen: 'Tabs', params: { screen: 'Money', params: { section: 'assets' } } });
  return <Notice text={t(`loans.goldAfter_${status}`)} action={{ label: t('common.assets'), onPress }} />;
}

function NextTurn({ debt, next, answer }: DebtDetail) {
  const { t, say } = useWords();
  const go = useGo();
  const { id: debtId, plan, currency } = debt;
  if (!plan || !next) return null;
  const arrears = arrearsPhrase(debt, next);
  const day = { day: next.date };
  return (
    <Card rows testID="next-turn">
      <Column gap="none">
        <EntryRow
          icon={arrears ? 'alert-circle' : 'calendar'}
          tone={arrears ? 'danger' : 'good'}
          title={arrears ? say(arrears) : t('loans.nextTurn', { amount: { amount: next.amount, currency } })}
          detail={arrears ? t('loans.since', { day }) : say([turnPhrase(plan, next.number), day])}
          onPress={() => go.to({ screen: 'Schedule', params: { debtId } })}
        />
        {answer && <AnswerButtons answer={answer} />}
      </Column>
    </Card>
  );
}

function OwedBack({ debt: { id: debtId, direction, currency }, balance }: DebtDetail) {
  const { t } = useWords();
  const go = useGo();
  const act = useAct();
  const [setOverpayment] = useSetOverpaymentMutation();
  if (balance.owedBack === '0') return null;
  return (
    <Card>
      <AppText strong color="warn">
        {t(`loans.owedBack_${direction}`, { amount: { amount: balance.owedBack, currency } })}
      </AppText>
      <Button
        kind="mint"
        label={t('loans.handedBack')}
        onPress={() => go.to({ screen: 'TopUpForm', params: { debtId } })}
      />
      <Button
        kind="outline"
        label={t('loans.excess_interest')}
        onPress={() => act(setOverpayment({ debtId, excess: 'interest' }), t('common.saved'))}
      />
    </Card>
  );
}

export function DebtNotices({ detail }: { detail: DebtDetail }) {
  return (
    <>
      <Status {...detail} />
      <GoldAfterwards {...detail} />
      <NextTurn {...detail} />
      {detail.question ? <QuestionCard question={detail.question} /> : !detail.running && <OwedBack {...detail} />}
    </>
  );
}
