import { useCallback, useDeferredValue, useEffect, useRef, useState } from 'react';

import { BacklogNotice } from '@/components/search/BacklogNotice';
import { NoMatch } from '@/components/search/NoMatch';
import { Button, Divider, EmptyList, LineRow, ListPage, SearchField } from '@/components/ui';
import { RESULTS_IN_VIEW } from '@/constants/limits';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import type { SearchResult } from '@/services/search/search';
import { useSearchRecordsInfiniteQuery } from '@/store/search';
import type { ScreenProps } from '@/types/routes';

const PAUSE_MS = 300;

/** With a table, only its records are searched, and all of them show. */
export function Search({ route }: ScreenProps<{ text?: string; table?: string } | undefined>) {
  const { text: given = '', table } = route.params ?? {};
  const { t } = useWords();
  const go = useGo();
  const [typed, setTyped] = useState(given);
  const drawn = useDeferredValue(typed);
  const [text, setText] = useState(given);
  const [answered, setAnswered] = useState(given);
  const query = useSearchRecordsInfiniteQuery({ text, table });
  // One search at a time: what is typed meanwhile is asked for once, when it ends.
  if (!query.isFetching && text !== drawn) setText(drawn);
  if (query.currentData && answered !== text) setAnswered(text);

  // The kinds below the first screenful are looked for once typing pauses.
  const { hasNextPage, fetchNextPage } = query;
  const kindsLeft = !table && hasNextPage && !query.isFetching && !query.error;
  useEffect(() => {
    if (!kindsLeft) return;
    const timer = setTimeout(fetchNextPage, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [kindsLeft, fetchNextPage]);

  // Kept out of `row`, or each letter would draw every row again.
  const shownFor = useRef(answered);
  useEffect(() => {
    shownFor.current = answered;
  }, [answered]);

  const row = useCallback(
    (result: SearchResult) => (
      <>
        <LineRow line={result} />
        {result.more && (
          <>
            <Divider />
            <Button
              kind="text"
              label={t('search.seeAll', { kind: { key: result.label } })}
              onPress={() => go.to({ screen: 'Search', params: { text: shownFor.current, table: result.table } })}
            />
          </>
        )}
      </>
    ),
    [go, t],
  );

  const label = table && query.data?.pages[0]?.items[0]?.label;
  return (
    <ListPage
      title={t(label || 'common.search')}
      band={<SearchField autoFocus={!given} value={typed} onChangeText={setTyped} />}
      rowsInView={RESULTS_IN_VIEW}
      query={{ ...query, hasNextPage: !!table && hasNextPage }}
      searched={answered}
      heading={table ? undefined : (result) => t(result.label)}
      row={row}
      empty={
        answered.trim() ? (
          <NoMatch />
        ) : (
          <EmptyList icon="search" title={t('search.start')} hint={t('search.startHint')} />
        )
      }
    >
      <BacklogNotice />
    </ListPage>
  );
}
