import { moveRemembranceDay, nextTamilDay } from '@/services/almanac/tamilDays';

import { endpoints } from './api';

export const { useNextTamilDayQuery, useMoveRemembranceDayMutation } = endpoints(({ query, mutation }) => ({
  nextTamilDay: query(nextTamilDay),
  moveRemembranceDay: mutation(moveRemembranceDay),
}));
