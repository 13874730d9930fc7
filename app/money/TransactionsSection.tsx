import { skipToken } from '@reduxjs/toolkit/query/react';
import { useState } from 'react';

import { CategoryChart } from '@/components/money/CategoryChart';
import { FilterSheet } from '@/components/money/FilterSheet';
import { useCategoryOptions } from '@/components/money/options';
import { PeriodStepper } from '@/components/money/PeriodControls';
import { TotalsStrips } from '@/components/money/TotalsStrip';
import {
  Card,
  Chip,
  EmptyList,
  LineRow,
  ListPage,
  Loaded,
  MenuButton,
  Notice,
  Row,
  type FrameProps,
} from '@/components/ui';
import { useSettings } from '@/context/SettingsContext';
import { useToday } from '@/context/TodayContext';
import { useGo } from '@/hooks/useGo';
import { useListActions } from '@/hooks/useListActions';
import { useWords } from '@/hooks/useWords';
import { monthOf } from '@/rules/dates';
import { homeFirst } from '@/rules/money';
import type { TransactionFilter } from '@/services/money/transactions';
import { useCategoryTotalsQuery, useTransactionsInfiniteQuery } from '@/store/money';
import { usePersonCardQuery } from '@/store/people';
import type { Dealing } from '@/types/feeds';

const row = (line: Dealing) => <LineRow line={line} undated />;

export function TransactionsSection({ frame }: { frame: FrameProps }) {
  const { t, say, nearDay } = useWords();
  const go = useGo();
  const today = useToday();
  const { currency } = useSettings();
  // Until the user picks a period, the list follows the calendar into a new month.
  const [chosen, setFilter] = useState<TransactionFilter>();
  const filter = chosen ?? { period: monthOf(today) };
  const [filtering, setFiltering] = useState(false);

  const totals = useCategoryTotalsQuery(filter);
  const category = useCategoryOptions().find(({ value }) => value === filter.categoryId);
  const { currentData: person } = usePersonCardQuery(filter.personId ?? skipToken);
  const narrowedTo = say([filter.kind && t(`common.${filter.kind}`), category?.label, person?.fullName]);
  const listActions = useListActions({ table: 'transactions', filter });

  return (
    <ListPage
      {...frame}
      actions={
        <>
          {frame.actions}
          <MenuButton
            actions={[
              { icon: 'pricetags', label: t('money.editCategories'), onPress: () => go.to({ screen: 'Categories' }) },
              ...listActions,
            ]}
          />
        </>
      }
      rowsInView={4}
      query={useTransactionsInfiniteQuery(filter)}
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
      <Card testID="period-totals">
        <PeriodStepper value={filter.period} onChange={(period) => setFilter({ ...filter, period })} />
        <Loaded query={totals}>
          {(all) => (
            <>
              <TotalsStrips all={all} />
              {all.length > 0 && (
                <CategoryChart summary={homeFirst(all, currency)[0]!} kind={filter.kind ?? 'expense'} most={3} />
              )}
            </>
          )}
        </Loaded>
      </Card>
      <Row wrap>
        <Chip icon="funnel" label={t('money.filter')} onPress={() => setFiltering(true)} />
        <Chip
          icon="stats-chart"
          label={t('money.summary')}
          onPress={() => go.to({ screen: 'Summary', params: { period: filter.period } })}
        />
      </Row>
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
