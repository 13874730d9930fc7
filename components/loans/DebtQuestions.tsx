import { AppText, Button, Card } from '@/components/ui';
import { useAct } from '@/hooks/useAct';
import { useWords } from '@/hooks/useWords';
import type { DebtKind } from '@/services/loans/debts';
import type { DebtQuestion } from '@/services/loans/questions';
import { useDebtQuestionsQuery, useSetGoldInAssetsMutation, useSetOverpaymentMutation } from '@/store/loans';
import type { Phrase } from '@/types/phrase';

import { EXCESSES } from './RepaymentInputs';

export function QuestionCard({ question, subject }: { question: DebtQuestion; subject?: Phrase }) {
  const { t, say } = useWords();
  const act = useAct();
  const [setGold] = useSetGoldInAssetsMutation();
  const [setOverpayment] = useSetOverpaymentMutation();
  const { debtId } = question;
  const saved = t('common.saved');
  const answers =
    question.about === 'gold'
      ? (['yes', 'no'] as const).map((answer) => ({
          label: t(`loans.gold_${answer}`),
          onPress: () => act(setGold({ debtId, answer }), saved),
        }))
      : EXCESSES.map((excess) => ({
          label: t(`loans.excess_${excess}`),
          onPress: () => act(setOverpayment({ debtId, excess }), saved),
        }));
  return (
    <Card testID="debt-question">
      {subject && <AppText strong>{say(subject)}</AppText>}
      <AppText>
        {question.about === 'gold' ? t('loans.goldQuestion') : t('loans.overpaidQuestion', { amount: question.money })}
      </AppText>
      {answers.map((answer) => (
        <Button key={answer.label} kind="outline" {...answer} />
      ))}
    </Card>
  );
}

/** The unanswered questions that a total depends on, one at a time. */
export function DebtQuestions({ kind }: { kind?: DebtKind }) {
  const first = useDebtQuestionsQuery({ kind }).data?.[0];
  return first && <QuestionCard key={first.debtId} question={first} subject={first.subject} />;
}
