import type { ComponentProps } from 'react';

import { NoMatch } from '@/components/search/NoMatch';
import { EmptyList, ListPage, MenuButton, RoundButton } from '@/components/ui';
import { useGo } from '@/hooks/useGo';
import { useListActions } from '@/hooks/useListActions';
import { useWords } from '@/hooks/useWords';
import type { PlannerSection } from '@/types/routes';

const SECTIONS = {
  notes: { icon: 'document-text', screen: 'NoteForm' },
  tasks: { icon: 'checkbox', screen: 'TaskForm' },
  reminders: { icon: 'alarm', screen: 'ReminderForm' },
} as const;

type PlannerListProps<Item extends { id: string }> = Omit<ComponentProps<typeof ListPage<Item>>, 'empty'> & {
  section: PlannerSection;
  /** The list is narrowed by a search. */
  narrowed?: boolean;
};

/** A list of notes, tasks or reminders, with its add button, menu and empty state. */
export function PlannerList<Item extends { id: string }>({ section, narrowed, ...list }: PlannerListProps<Item>) {
  const { t } = useWords();
  const go = useGo();
  const { icon, screen } = SECTIONS[section];
  const add = { label: t(`planner.add_${section}`), onPress: () => go.to({ screen }) };
  return (
    <ListPage
      rowsInView={8}
      {...list}
      actions={
        <>
          <RoundButton icon="add" {...add} />
          <MenuButton actions={useListActions({ table: section })} />
        </>
      }
      empty={
        narrowed ? (
          <NoMatch />
        ) : (
          <EmptyList
            icon={icon}
            title={t(`planner.empty_${section}`)}
            hint={t(`planner.hint_${section}`)}
            action={add}
          />
        )
      }
    />
  );
}
