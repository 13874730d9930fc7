import { useToday } from '@/context/TodayContext';
import { LONGEST_WAIT_DAYS } from '@/rules/counts';
import { addDays } from '@/rules/dates';
import { CASH } from '@/schema';
import { useAccountBalancesQuery } from '@/store/money';
import type { Day } from '@/types/calendar';

/** Whether an account has been counted since a recent day. Its balance then needs the day on which money really moved. */
export function useCountedSince() {
  const earliest = addDays(useToday(), -LONGEST_WAIT_DAYS);
  const { data: accounts = [] } = useAccountBalancesQuery();
  return (accountId: string, day: Day) => {
    const balances = accounts.find(({ id }) => id === (accountId || CASH))?.balances ?? [];
    return day >= earliest && balances.some(({ countedOn }) => countedOn > day);
  };
}
