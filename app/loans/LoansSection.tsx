import { DebtList } from '@/components/loans/DebtList';
import { DebtQuestions } from '@/components/loans/DebtQuestions';
import { DuesLink } from '@/components/loans/DuesLink';
import { OwedCard } from '@/components/worth/OwedCard';
import type { FrameProps } from '@/components/ui';

export function LoansSection({ frame }: { frame: FrameProps }) {
  return (
    <DebtList kind="loan" frame={frame}>
      <OwedCard />
      <DuesLink />
      <DebtQuestions kind="loan" />
    </DebtList>
  );
}
