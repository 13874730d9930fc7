import { searchRecords } from '@/services/search/search';

import { endpoints } from './api';

export const { useSearchRecordsInfiniteQuery } = endpoints(({ paged }) => ({ searchRecords: paged(searchRecords) }));
