import { useState } from 'react';

import { FilterSheet } from '@/components/money/FilterSheet';
import { PeriodTotals } from '@/components/money/PeriodTotals';
import { useCashBookActions } from '@/components/money/useCashBookActions';
import { useCashBookFilter } from '@/components/money/useCashBookFilter';
import { Chip, EmptyList, LineRow, ListPage, MenuButton, Notice, Row, type FrameProps } from '@/components/ui';
import { useToday } from '@/context/TodayContext';
import { useGo } from '@/hooks/useGo';
import { useListActions } from '@/hooks/useListActions';
import { useWords } from '@/hooks/useWords';
import { useAccountsQuery, useCashBookInfiniteQuery } from '@/store/money';
import type { Dealing } from '@/types/feeds';

const row = (line: Dealing) => <LineRow line={line} undated />;

export function TransactionsSection({ frame }: { frame: FrameProps }) {
  const { t, nearDay } = useWords();
  const go = useGo();
  const today = useToday();
  const { filter, setFilter, narrowedTo } = useCashBookFilter();
  const [filtering, setFiltering] = useState(false);
  const hasAccounts = !!useAccountsQuery().data?.length;
  const accounts = {
    icon: 'wallet',
    label: t('money.accounts'),
    onPress: () => go.to({ screen: 'Accounts' }),
  } as const;
  const fileActions = [...useCashBookActions(filter), ...useListActions({ table: 'transactions', filter })];

  return (
    <ListPage
      {...frame}
      actions={
        <>
          {frame.actions}
          <MenuButton
            actions={[
              accounts,
              { icon: 'flag', label: t('bills.limits'), onPress: () => go.to({ screen: 'Limits' }) },
              { icon: 'pricetags', label: t('money.editCategories'), onPress: () => go.to({ screen: 'Categories' }) },
              ...fileActions,
            ]}
          />
        </>
      }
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
      <PeriodTotals filter={filter} onPeriod={(period) => setFilter({ ...filter, period })}>
        <Row wrap>
          <Chip icon="funnel" label={t('money.filter')} onPress={() => setFiltering(true)} />
          <Chip
            icon="stats-chart"
            label={t('money.summary')}
            onPress={() => go.to({ screen: 'Summary', params: { period: filter.period } })}
          />
          <Chip icon="repeat" label={t('bills.short')} onPress={() => go.to({ screen: 'Bills' })} />
          {hasAccounts && <Chip {...accounts} />}
        </Row>
      </PeriodTotals>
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
