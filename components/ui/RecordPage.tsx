import type { ReactNode } from 'react';

import { Gone, Loaded, type QueryState } from './Loaded';
import { Page } from './Page';

interface RecordPageProps<Data> {
  /** Stands in for the record's own name until that is read. */
  title: string;
  query: QueryState<Data>;
  children(data: NonNullable<Data>): ReactNode;
}

/** Gives way to one record's screen, or shows that the record is loading, has failed or is gone. */
export function RecordPage<Data>({ title, query, children }: RecordPageProps<Data>) {
  if (query.data && !query.error) return children(query.data);
  return (
    <Page title={title}>
      <Loaded query={query}>{() => <Gone />}</Loaded>
    </Page>
  );
}
