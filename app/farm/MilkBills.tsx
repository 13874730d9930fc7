import { LineList } from '@/components/farm/LineList';
import { useMilkBillsInfiniteQuery } from '@/store/farm';

export function MilkBills() {
  return (
    <LineList table="milkBills" icon="receipt" form={{ screen: 'MilkBillForm' }} query={useMilkBillsInfiniteQuery()} />
  );
}
