import { LineList } from '@/components/farm/LineList';
import { useHarvestsInfiniteQuery } from '@/store/farm';

export function Harvests() {
  return (
    <LineList
      table="harvests"
      icon="mdi:barley"
      form={{ screen: 'HarvestForm' }}
      query={useHarvestsInfiniteQuery({})}
    />
  );
}
