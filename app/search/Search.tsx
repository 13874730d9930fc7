import { useCallback, useEffect, useRef, useState } from 'react';

import { BacklogNotice } from '@/components/search/BacklogNotice';
import { NoMatch } from '@/components/search/NoMatch';
import { Button, Divider, EmptyList, LineRow, ListPage, SearchField } from '@/components/ui';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import type { SearchResult } from '@/services/search/search';
import { useSearchRecordsInfiniteQuery } from '@/store/search';
import type { ScreenProps } from '@/types/routes';

export function Search({ route }: ScreenProps<'Search'>) {
  const { text: given = '', table } = route.params ?? {};
  const { t } = useWords();
  const go = useGo();
  const [typed, setTyped] = useState(given);
  const [text, setText] = useState(given);
  const [answered, setAnswered] = useState(given);
  const query = useSearchRecordsInfiniteQuery({ text, table });
  // One search at a time: what is typed meanwhile is asked for once, when it ends.
  if (!query.isFetching && text !== typed) setText(typed);
  if (query.currentData && answered !== text) setAnswered(text);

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
      query={query}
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
