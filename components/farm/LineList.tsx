import type { ReactNode } from 'react';

import { ListButtons } from '@/components/records/ListButtons';
import { EmptyList, LineRow, ListPage, type ListQuery } from '@/components/ui';
import type { IconName } from '@/constants/icons';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import type { Line } from '@/types/line';
import type { Link } from '@/types/routes';

const NOUNS = { fields: 'Field', harvests: 'Harvest', livestock: 'Animal', milkBills: 'Bill' } as const;

interface LineListProps {
  table: keyof typeof NOUNS;
  icon: IconName;
  /** The form that adds one. */
  form: Link;
  query: ListQuery<Line>;
  children?: ReactNode;
}

/** The page of a farm list whose rows are plain lines. */
export function LineList({ table, icon, form, ...list }: LineListProps) {
  const { t } = useWords();
  const go = useGo();
  const noun = NOUNS[table];
  const add = { label: t(`farm.add${noun}`), onPress: () => go.to(form) };
  return (
    <ListPage
      title={t(`farm.${table}`)}
      actions={<ListButtons table={table} add={add} />}
      row={(line) => <LineRow line={line} />}
      empty={<EmptyList icon={icon} title={t(`farm.no${noun}s`)} hint={t(`farm.no${noun}sHint`)} action={add} />}
      {...list}
    />
  );
}
