import { useState } from 'react';

import { FilterSheet } from '@/components/money/FilterSheet';
import { PeriodTotals } from '@/components/money/PeriodTotals';
import { useCashBookActions } from '@/components/money/useCashBookActions';
import { useCashBookFilter } from '@/components/money/useCashBookFilter';
import { EmptyList, LineRow, LinkTiles, ListPage, MenuButton, Notice, type FrameProps } from '@/components/ui';
import { useSettings } from '@/context/SettingsContext';
import { useToday } from '@/context/TodayContext';
import { useGo } from '@/hooks/useGo';
import { useListActions } from '@/hooks/useListActions';
import { useWords } from '@/hooks/useWords';
import { homeFirst } from '@/rules/money';
import { useCashTotalsQuery } from '@/store/home';
import { useCashBookInfiniteQuery } from '@/store/money';
import type { Dealing } from '@/types/feeds';

const row = (line: Dealing) => <LineRow line={line} undated />;

export function TransactionsSection({ frame }: { frame: FrameProps }) {
  const { t, say, nearDay, period } = useWords();
  const go = useGo();
  const today = useToday();
  const { filter, setFilter, narrowedTo } = useCashBookFilter();
  const [filtering, setFiltering] = useState(false);
  const totals = useCashTotalsQuery(filter);
  const [main] = homeFirst(totals.data ?? [], useSettings().currency);
  const left = main && `${t('money.left')} ${say({ amount: main.left, currency: main.currency })}`;
  const fileActions = [...useCashBookActions(filter), ...useListActions({ table: 'transactions', filter })];

  return (
    <ListPage
      {...frame}
      actions={
        <>
          {frame.actions}
          <MenuButton
            actions={[
              { icon: 'flag', label: t('bills.limits'), onPress: () => go.to({ screen: 'Limits' }) },
              { icon: 'pricetags', label: t('money.editCategories'), onPress: () => go.to({ screen: 'Categories' }) },
              ...fileActions,
            ]}
          />
        </>
      }
      foldedTo={[period(filter.period), narrowedTo, left].filter(Boolean).join('\n')}
      rowsInView={4}
      query={useCashBookInfiniteQuery(filter)}
      heading={({ date }) => nearDay(date, today)}
      row={row}
      empty={
        <EmptyList
          icon="wallet"
          title={t('money.empty')}
          hint={t(narrowedTo ? 'money.emptyFiltered' : 'money.emptyHint')}
          action={{ label: t('money.addExpense'), onPress: () => go.to({ screen: 'TransactionForm' }) }}
        />
      }
    >
      <PeriodTotals filter={filter} query={totals} onPeriod={(next) => setFilter({ ...filter, period: next })} />
      <LinkTiles
        links={[
          { icon: 'funnel', label: t('money.filter'), onPress: () => setFiltering(true) },
          {
            icon: 'stats-chart',
            label: t('money.summary'),
            onPress: () => go.to({ screen: 'Summary', params: { period: filter.period } }),
          },
          { icon: 'repeat', label: t('bills.short'), onPress: () => go.to({ screen: 'Bills' }) },
          { icon: 'wallet', label: t('money.accounts'), onPress: () => go.to({ screen: 'Accounts' }) },
        ]}
      />
      {narrowedTo ? (
        <Notice
          icon="funnel"
          text={narrowedTo}
          action={{ label: t('money.clearFilters'), onPress: () => setFilter({ period: filter.period }) }}
        />
      ) : null}
      {filtering && <FilterSheet filter={filter} onChange={setFilter} onClose={() => setFiltering(false)} />}
    </ListPage>
  );
}
