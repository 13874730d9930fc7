import { skipToken } from '@reduxjs/toolkit/query/react';
import { useContext, useState } from 'react';

import { OutcomeContext } from '@/context/OutcomeContext';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/hooks/useWords';
import { monthOf } from '@/rules/dates';
import type { TransactionFilter } from '@/services/money/filter';
import { usePersonCardQuery } from '@/store/people';
import { useRecordQuery } from '@/store/records';

import { useAccountOptions, useCategoryOptions } from './options';

/** The transaction that has just been saved, as a stamp and its date. */
function useJustSaved() {
  const record = useContext(OutcomeContext)?.undo?.record;
  const { currentData } = useRecordQuery(record?.table === 'transactions' ? record : skipToken);
  return currentData as { updatedAt: string; date: string } | null | undefined;
}

/**
 * What Money's list shows, and that in words. Its period follows the calendar until the user picks one, and follows a
 * save into another. A category or an account that has been deleted narrows nothing.
 */
export function useCashBookFilter() {
  const { t, say } = useWords();
  const thisMonth = monthOf(useToday());
  const [chosen, choose] = useState<Partial<TransactionFilter>>({});
  const setFilter = (next: TransactionFilter) =>
    choose({ ...next, period: next.period === thisMonth ? undefined : next.period });

  const category = useCategoryOptions().find(({ value }) => value === chosen.categoryId);
  const account = useAccountOptions().find(({ value }) => value === chosen.account);
  const { currentData: person } = usePersonCardQuery(chosen.personId ?? skipToken);
  const filter = {
    ...chosen,
    period: chosen.period ?? thisMonth,
    categoryId: category?.value,
    account: account?.value,
  };

  const saved = useJustSaved();
  const [followed, setFollowed] = useState<string>();
  if (saved && saved.updatedAt + saved.date !== followed) {
    setFollowed(saved.updatedAt + saved.date);
    setFilter({ ...filter, period: saved.date.slice(0, filter.period.length) });
  }

  const narrowedTo = say([
    filter.kind && t(`common.${filter.kind}`),
    category?.label,
    filter.personId && (person?.fullName || t('common.person')),
    account?.label,
    filter.currency,
  ]);
  return { filter, setFilter, narrowedTo };
}
