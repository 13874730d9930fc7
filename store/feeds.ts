import { agenda, balances, dealings, flows, weekAhead } from '@/services/feeds';

import { endpoints } from './api';

export const { useDealingsInfiniteQuery, useAgendaQuery, useWeekAheadQuery, useBalancesQuery, useFlowsQuery } =
  endpoints(({ query, paged }) => ({
    dealings: paged(dealings),
    agenda: query(agenda),
    weekAhead: query(weekAhead),
    balances: query(balances),
    flows: query(flows),
  }));
