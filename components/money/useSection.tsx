import { ListButtons } from '@/components/records/ListButtons';
import { EmptyList, type FrameProps } from '@/components/ui';
import type { IconName } from '@/constants/icons';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import type { TextKey } from '@/locales';
import type { RecordTableName } from '@/schema';
import type { Link } from '@/types/routes';

export interface Section {
  table: RecordTableName;
  form: Link;
  icon: IconName;
  add: TextKey;
  none: TextKey;
  hint: TextKey;
}

/** The header buttons and the empty state of one of Money's sections, as props for its `ListPage`. */
export function useSection(frame: FrameProps, { table, form, icon, add, none, hint }: Section) {
  const { t } = useWords();
  const go = useGo();
  const adding = { label: t(add), onPress: () => go.to(form) };
  return {
    ...frame,
    actions: (
      <>
        {frame.actions}
        <ListButtons table={table} add={adding} />
      </>
    ),
    empty: <EmptyList icon={icon} title={t(none)} hint={t(hint)} action={adding} />,
  };
}
