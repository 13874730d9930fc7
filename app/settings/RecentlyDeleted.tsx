import { useState } from 'react';

import { EmptyList, LineRow, ListPage, MenuButton, MenuSheet } from '@/components/ui';
import { useAsk } from '@/context/AskContext';
import { useReport } from '@/context/OutcomeContext';
import { useToday } from '@/context/TodayContext';
import { useAct, type Saving } from '@/hooks/useAct';
import { useWords } from '@/hooks/useWords';
import { dayOf } from '@/rules/dates';
import type { DeletedLine } from '@/services/recentlyDeleted';
import {
  useBringBackMutation,
  useDeleteAllForEverMutation,
  useDeletedInfiniteQuery,
  useDeleteForEverMutation,
} from '@/store/records';

export function RecentlyDeleted() {
  const { t, say, nearDay } = useWords();
  const today = useToday();
  const ask = useAsk();
  const act = useAct();
  const report = useReport();
  const deleted = useDeletedInfiniteQuery();
  const [bringBack] = useBringBackMutation();
  const [deleteOne] = useDeleteForEverMutation();
  const [deleteAll] = useDeleteAllForEverMutation();
  const [chosen, setChosen] = useState<DeletedLine | null>(null);

  async function restore(record: DeletedLine) {
    const written = await act(bringBack(record));
    if (!written) return;
    const others = say(written.value);
    report({
      message: others ? t('settings.broughtBackWith', { others }) : t('settings.broughtBack'),
      undo: { ...written.undo, record: { table: record.table, id: record.id } },
    });
  }

  const forEver = (label: string, subject: string, start: () => Saving<unknown>) => ({
    icon: 'trash' as const,
    tone: 'danger' as const,
    label,
    async onPress() {
      if (
        !(await ask({
          title: t('settings.forEverQuestion'),
          subject,
          message: t('settings.noWayBack'),
          confirm: label,
          danger: true,
        }))
      )
        return;
      // An Undo that is still showing can no longer bring it back.
      report(null);
      await act(start());
    },
  });

  return (
    <>
      <ListPage
        title={t('settings.recentlyDeleted')}
        actions={
          !!deleted.data?.pages[0]?.items.length && (
            <MenuButton actions={[forEver(t('settings.allForEver'), t('settings.everythingHere'), deleteAll)]} />
          )
        }
        rowsInView={7}
        query={deleted}
        heading={({ deletedAt }) => nearDay(dayOf(new Date(deletedAt)), today)}
        row={(line) => (
          <LineRow line={{ ...line, detail: [{ key: line.label }, line.detail] }} onPress={() => setChosen(line)} />
        )}
        empty={<EmptyList icon="trash" title={t('settings.binEmpty')} hint={t('settings.binHint')} />}
      />
      {chosen && (
        <MenuSheet
          title={say([chosen.title, chosen.money])}
          onClose={() => setChosen(null)}
          actions={[
            {
              icon: 'arrow-undo',
              label: t('settings.bringBack'),
              onPress: () => restore(chosen),
            },
            forEver(t('settings.forEver'), say([chosen.title, chosen.money]), () => deleteOne(chosen)),
          ]}
        />
      )}
    </>
  );
}
