import { DebtList } from '@/components/loans/DebtList';
import { OwedCard } from '@/components/worth/OwedCard';
import type { FrameProps } from '@/components/ui';

export function LoansSection({ frame }: { frame: FrameProps }) {
  return (
    <DebtList kind="loan" frame={frame}>
      <OwedCard />
    </DebtList>
  );
}
