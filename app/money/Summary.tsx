import { useDeferredValue, useState } from 'react';

import { OwedCard } from '@/components/worth/OwedCard';
import { CategoryChart } from '@/components/money/CategoryChart';
import { ConvertedTotal } from '@/components/money/ConvertedTotal';
import { OtherFlows } from '@/components/money/OtherFlows';
import { PeriodStepper, SpanSegments } from '@/components/money/PeriodControls';
import { TimeChart } from '@/components/money/TimeChart';
import { TotalsStrip } from '@/components/money/TotalsStrip';
import { Card, EmptyList, Loaded, MenuButton, Page, Row, Tag } from '@/components/ui';
import { useSettings } from '@/context/SettingsContext';
import { useToday } from '@/context/TodayContext';
import { useGo } from '@/hooks/useGo';
import { usePrintActions } from '@/hooks/usePrintActions';
import { useWords } from '@/hooks/useWords';
import { monthOf } from '@/rules/dates';
import { homeFirst } from '@/rules/money';
import { useCategoryTotalsQuery } from '@/store/money';
import type { ScreenProps } from '@/types/routes';

export function Summary({ route }: ScreenProps<{ period?: string } | undefined>) {
  const { t } = useWords();
  const go = useGo();
  const today = useToday();
  const { currency } = useSettings();
  const [period, setPeriod] = useState(route.params?.period ?? monthOf(today));
  const totals = useCategoryTotalsQuery({ period });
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
        <Card key={summary.currency} testID={`summary-${summary.currency}`}>
          <Row>
            <Tag label={summary.currency} />
          </Row>
          <TotalsStrip totals={summary} />
          <CategoryChart summary={summary} kind="expense" />
          <CategoryChart summary={summary} kind="income" />
        </Card>
      ))}
      <ConvertedTotal all={summaries} />
      {drawn && <OtherFlows period={period} />}
      <OwedCard />
      {drawn &&
        summaries.map((summary) => <TimeChart key={summary.currency} period={period} currency={summary.currency} />)}
    </Page>
  );
}
