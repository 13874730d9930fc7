import { netWorth } from '@/services/worth/netWorth';
import { owedLines } from '@/services/worth/owed';

import { endpoints } from './api';

export const { useOwedLinesQuery, useNetWorthQuery } = endpoints(({ query }) => ({
  owedLines: query(owedLines),
  netWorth: query(netWorth),
}));
