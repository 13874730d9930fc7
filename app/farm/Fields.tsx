import { LineList } from '@/components/farm/LineList';
import { useFieldsQuery } from '@/store/farm';

export function Fields() {
  return <LineList table="fields" icon="mdi:land-fields" form={{ screen: 'FieldForm' }} query={useFieldsQuery()} />;
}
