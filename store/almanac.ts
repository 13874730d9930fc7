import { peopleOfRasis } from '@/services/almanac/chandrashtamam';
import { followFast } from '@/services/almanac/festivals';
import { moveRemembranceDay, nextTamilDay } from '@/services/almanac/tamilDays';

import { endpoints } from './api';

export const { useNextTamilDayQuery, usePeopleOfRasisQuery, useMoveRemembranceDayMutation, useFollowFastMutation } =
  endpoints(({ query, mutation }) => ({
    nextTamilDay: query(nextTamilDay),
    peopleOfRasis: query(peopleOfRasis),
    moveRemembranceDay: mutation(moveRemembranceDay),
    followFast: mutation(followFast),
  }));
