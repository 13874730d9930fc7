import { netWorth } from '@/services/worth/netWorth';
import { owedLines, owedTotals } from '@/services/worth/owed';

import { endpoints } from './api';

export const { useOwedTotalsQuery, useOwedLinesQuery, useNetWorthQuery } = endpoints(({ query }) => ({
  owedTotals: query(owedTotals),
  owedLines: query(owedLines),
  netWorth: query(netWorth),
}));
