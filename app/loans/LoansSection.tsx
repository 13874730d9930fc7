import { DebtList } from '@/components/loans/DebtList';
import { DebtQuestions } from '@/components/loans/DebtQuestions';
import { DuesLink } from '@/components/loans/DuesLink';
import { OwedCard } from '@/components/worth/OwedCard';
import type { FrameProps } from '@/components/ui';
import { useDebtsInfiniteQuery } from '@/store/loans';

export function LoansSection({ frame }: { frame: FrameProps }) {
  const hasLoans = !!useDebtsInfiniteQuery('loan').data?.pages[0]?.items.length;
  return (
    <DebtList kind="loan" frame={frame}>
      <OwedCard />
      {hasLoans && <DuesLink />}
      <DebtQuestions kind="loan" />
    </DebtList>
  );
}
