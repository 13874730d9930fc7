import { useState } from 'react';

/** A query held at its first fresh answer, for a screen that starts from it and then goes its own way. */
export function useFirstAnswer<Data>(query: { data?: Data; error?: unknown; isFetching: boolean; refetch(): unknown }) {
  const [data, setData] = useState<Data>();
  if (data === undefined && !query.isFetching && query.data !== undefined) setData(query.data);
  return { data, error: data === undefined ? query.error : undefined, refetch: query.refetch };
}
