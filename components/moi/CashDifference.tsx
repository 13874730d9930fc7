import { Notice } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import { differenceIn, differencePhrase, type CashBox } from '@/rules/cashTally';

/** Whether a box that has been counted holds what it should. */
export function CashDifference({ box }: { box: CashBox }) {
  const { say } = useWords();
  const difference = differenceIn(box);
  if (!difference) return null;
  const right = difference.amount === '0';
  return (
    <Notice
      tone={right ? 'good' : 'warn'}
      icon={right ? 'checkmark-circle' : undefined}
      text={say(differencePhrase(difference))}
    />
  );
}
