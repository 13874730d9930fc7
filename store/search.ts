import { backlogSize } from '@/services/search/backlog';
import { searchRecords } from '@/services/search/search';

import { endpoints } from './api';

export const { useSearchRecordsInfiniteQuery, useSearchBacklogQuery } = endpoints(({ query, paged }) => ({
  searchRecords: paged(searchRecords),
  searchBacklog: query(backlogSize),
}));
