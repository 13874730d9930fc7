import { MenuButton, RoundButton } from '@/components/ui';
import { useListActions } from '@/hooks/useListActions';
import type { RecordTableName } from '@/schema';

/** The + and ⋮ in a list's header. */
export function ListButtons({ table, add }: { table: RecordTableName; add: { label: string; onPress(): void } }) {
  return (
    <>
      <RoundButton icon="add" {...add} />
      <MenuButton actions={useListActions({ table })} />
    </>
  );
}
