import { useEffect, useRef } from 'react';

export interface Paging {
  isFetching?: boolean;
  hasNextPage?: boolean;
  fetchNextPage?(): unknown;
}

/** Gives a list's `onEndReached`. The list calls it only once, and a query that is refreshing ignores the request. */
export function useNextPage({ isFetching, hasNextPage, fetchNextPage }: Paging, rows: number) {
  const waitingAt = useRef(0);
  useEffect(() => {
    if (isFetching) return;
    if (hasNextPage && rows > 0 && waitingAt.current === rows) fetchNextPage?.();
    waitingAt.current = 0;
  });
  return () => {
    if (isFetching) waitingAt.current = rows;
    else if (hasNextPage) fetchNextPage?.();
  };
}
