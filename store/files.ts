import { describeList, filledLists } from '@/services/export/rows';
import { eventChoices } from '@/services/import/eventChoices';

import { endpoints } from './api';

export const { useExportListQuery, useExportListsQuery, useImportEventsQuery } = endpoints(({ query }) => ({
  exportList: query(describeList),
  exportLists: query(filledLists),
  importEvents: query(eventChoices),
}));
