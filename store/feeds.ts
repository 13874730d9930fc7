import { agenda, balances, dealings, flows } from '@/services/feeds';

import { endpoints } from './api';

export const { useDealingsInfiniteQuery, useAgendaQuery, useBalancesQuery, useFlowsQuery } = endpoints(
  ({ query, paged }) => ({
    dealings: paged(dealings),
    agenda: query(agenda),
    balances: query(balances),
    flows: query(flows),
  }),
);
