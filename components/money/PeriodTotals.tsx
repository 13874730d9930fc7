import { Fragment, useState, type ReactNode } from 'react';

import { AppText, Card, Facts, Icon, Loaded, Row } from '@/components/ui';
import { useSettings } from '@/context/SettingsContext';
import { useLargeText } from '@/hooks/useLargeText';
import { useWords } from '@/hooks/useWords';
import { formatMoney, homeFirst } from '@/rules/money';
import { MONEY_KINDS } from '@/schema';
import type { TransactionFilter } from '@/services/money/filter';
import type { CashTotals } from '@/services/money/summary';
import { useCashTotalsQuery } from '@/store/money';
import type { Period } from '@/types/calendar';
import type { Fact } from '@/types/working';

import { CashStrip } from './CashStrip';
import { CategoryChart } from './CategoryChart';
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
  onPeriod(period: Period): void;
  /** What lies between the totals and the list. */
  children: ReactNode;
}

/** The card above Money's list. In large text it would fill the screen, so it starts folded to the period and what is left. */
export function PeriodTotals({ filter, onPeriod, children }: PeriodTotalsProps) {
  const { t, say, period } = useWords();
  const { currency } = useSettings();
  const query = useCashTotalsQuery(filter);
  const all = homeFirst(query.data ?? [], currency);
  const [main] = all;
  const [unfolded, setUnfolded] = useState(false);

  if (useLargeText() && !unfolded) {
    return (
      <Card testID="period-totals" onPress={() => setUnfolded(true)}>
        <Row>
          <AppText size="label" strong fill>
            {period(filter.period)}
            {main && `\n${t('money.left')} ${say({ amount: main.left, currency: main.currency })}`}
          </AppText>
          <Icon name="chevron-down" color="soft" />
        </Row>
      </Card>
    );
  }
  return (
    <>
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
        {main && (
          <CategoryChart shares={main.shares} currency={main.currency} kind={filter.kind ?? 'expense'} most={3} />
        )}
      </Card>
      {children}
    </>
  );
}
