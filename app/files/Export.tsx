import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';

import { Picker } from '@/components/import/Picker';
import { AppText, Button, Card, EmptyList, EntryRow, Loaded, Notice, Page } from '@/components/ui';
import { useExport } from '@/hooks/useExport';
import { useGo } from '@/hooks/useGo';
import type { Listed } from '@/hooks/useListActions';
import { useWords } from '@/hooks/useWords';
import { formatNumber } from '@/rules/money';
import { useExportListQuery, useExportListsQuery } from '@/store/files';
import type { RecordTableName } from '@/schema';
import type { TransactionFilter } from '@/services/money/filter';
import type { ScreenProps } from '@/types/routes';

/** A list, and what narrows it. Without one, everything. */
type Narrowing = Partial<TransactionFilter> & { table?: RecordTableName | 'cashBook' };

function listOf({ table, eventId, period = '', ...narrower }: Narrowing = {}): Listed | undefined {
  if (table === 'moiEntries' && eventId) return { table, eventId };
  const filter = { period, ...narrower };
  if (table === 'cashBook') return { table: 'transactions', filter, cashBook: true };
  return table === 'transactions' ? { table, filter } : table && { table };
}

export function Export({ route }: ScreenProps<Narrowing | undefined>) {
  const { t, say } = useWords();
  const go = useGo();
  const [list, setList] = useState(listOf(route.params));
  const lists = useExportListsQuery();
  const chosen = useExportListQuery(list ?? skipToken).currentData;
  const { share, save } = useExport(list);

  const count = list ? chosen?.count : lists.data?.length;
  const size = t(list ? 'exporting.count' : 'exporting.lists', { count: count ?? 0, number: formatNumber(count ?? 0) });
  // A new book already has its categories.
  const blank = !list && lists.data?.every((each) => each.list.table === 'categories');

  return (
    <Page
      title={t('exporting.title')}
      footer={
        count && !blank ? (
          <>
            <Button icon="share-social" label={t('common.share')} onPress={share} />
            <Button kind="outline" icon="folder-open" label={t('exporting.saveFile')} onPress={save} />
          </>
        ) : null
      }
    >
      <Loaded query={lists}>
        {(filled) =>
          blank ? (
            <EmptyList icon="share-outline" title={t('common.nothingYet')} hint={t('exporting.nothing')} />
          ) : (
            <>
              <Picker
                label={t('exporting.what')}
                text={list ? say(chosen?.title) : t('exporting.everything')}
                value={list?.table}
                options={[
                  { value: undefined, label: t('exporting.everything') },
                  ...filled.map((each) => ({ value: each.list.table, label: say(each.title) })),
                ]}
                onPick={(table) => setList(table && { table })}
              />
              <Card rows>
                <EntryRow
                  icon={list ? 'document-text' : 'documents'}
                  title={size}
                  detail={t(count === 0 ? 'exporting.nothing' : list ? 'exporting.oneFile' : 'exporting.manyFiles')}
                />
              </Card>
              <Notice
                tone="warn"
                icon="lock-open"
                text={t('exporting.notEncrypted')}
                action={{ label: t('common.backup'), onPress: () => go.to({ screen: 'Backup' }) }}
              />
              <AppText size="label" color="soft">
                {t('exporting.noCopy')}
              </AppText>
            </>
          )
        }
      </Loaded>
    </Page>
  );
}
