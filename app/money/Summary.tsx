import { useDeferredValue, useState } from 'react';

import { OwedCard } from '@/components/worth/OwedCard';
import { LimitBars } from '@/components/bills/LimitBars';
import { ConvertedTotal } from '@/components/money/ConvertedTotal';
import { CurrencyReport } from '@/components/money/CurrencyReport';
import { Interest } from '@/components/money/Interest';
import { PeriodStepper, SpanSegments } from '@/components/money/PeriodControls';
import { TimeChart } from '@/components/money/TimeChart';
import { EmptyList, Loaded, MenuButton, Page } from '@/components/ui';
import { useSettings } from '@/context/SettingsContext';
import { useToday } from '@/context/TodayContext';
import { useGo } from '@/hooks/useGo';
import { usePrintActions } from '@/hooks/usePrintActions';
import { useWords } from '@/hooks/useWords';
import { monthOf, spanOf } from '@/rules/dates';
import { homeFirst } from '@/rules/money';
import { usePeriodSummaryQuery } from '@/store/money';
import type { ScreenProps } from '@/types/routes';

export function Summary({ route }: ScreenProps<{ period?: string } | undefined>) {
  const { t } = useWords();
  const go = useGo();
  const today = useToday();
  const { currency } = useSettings();
  const [period, setPeriod] = useState(route.params?.period ?? monthOf(today));
  const totals = usePeriodSummaryQuery(period);
  const summaries = homeFirst(totals.data ?? [], currency);
  // What lies further down is read once the totals are drawn.
  const drawn = useDeferredValue(totals.currentData && period) === period;

  return (
    <Page title={t('money.summary')} actions={<MenuButton actions={usePrintActions({ kind: 'summary', period })} />}>
      <SpanSegments value={period} onChange={setPeriod} />
      {period ? <PeriodStepper value={period} onChange={setPeriod} /> : null}
      <Loaded query={totals}>
        {(all) =>
          all.length === 0 && (
            <EmptyList
              icon="stats-chart"
              title={t('money.empty')}
              hint={t('money.emptyHint')}
              action={{ label: t('money.addExpense'), onPress: () => go.to({ screen: 'TransactionForm' }) }}
            />
          )
        }
      </Loaded>
      {summaries.map((summary) => (
        <CurrencyReport key={summary.currency} summary={summary} labelled={summaries.length > 1} />
      ))}
      {spanOf(period) === 'month' && <LimitBars month={period} />}
      <ConvertedTotal all={summaries} />
      {drawn && <Interest period={period} />}
      <OwedCard />
      {drawn &&
        summaries.map((summary) => <TimeChart key={summary.currency} period={period} currency={summary.currency} />)}
    </Page>
  );
}
