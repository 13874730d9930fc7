import { Fragment } from 'react';

import { Card, Facts, Loaded, type QueryState } from '@/components/ui';
import { useSettings } from '@/context/SettingsContext';
import { formatMoney, homeFirst } from '@/rules/money';
import { MONEY_KINDS } from '@/schema';
import type { TransactionFilter } from '@/services/money/filter';
import type { CashTotals } from '@/services/money/summary';
import type { Period } from '@/types/calendar';
import type { Fact } from '@/types/working';

import { CashStrip } from './CashStrip';
import { PeriodStepper } from './PeriodControls';

function InNeitherTotal({ totals: { currency, onCredit, transferred } }: { totals: CashTotals }) {
  const facts = MONEY_KINDS.filter((kind) => onCredit[kind] !== '0').map((kind): Fact => ({
    label: `money.onCredit_${kind}`,
    value: { amount: onCredit[kind], currency },
  }));
  if (transferred !== '0')
    facts.push({ label: 'money.transfer', value: formatMoney({ amount: transferred, currency }, '+') });
  return facts.length > 0 && <Facts facts={facts} />;
}

interface PeriodTotalsProps {
  filter: TransactionFilter;
  query: QueryState<CashTotals[]>;
  onPeriod(period: Period): void;
}

/** The card above Money's list. */
export function PeriodTotals({ filter, query, onPeriod }: PeriodTotalsProps) {
  const all = homeFirst(query.data ?? [], useSettings().currency);
  return (
    <Card testID="period-totals">
      <PeriodStepper value={filter.period} onChange={onPeriod} />
      <Loaded query={query}>
        {() =>
          all.map((totals) => (
            <Fragment key={totals.currency}>
              <CashStrip totals={totals} />
              <InNeitherTotal totals={totals} />
            </Fragment>
          ))
        }
      </Loaded>
    </Card>
  );
}
