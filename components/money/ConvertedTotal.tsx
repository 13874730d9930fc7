import { AppText, Button, Card } from '@/components/ui';
import { useSettings } from '@/context/SettingsContext';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import { convertTotals } from '@/rules/conversion';
import type { Totals } from '@/services/money/summary';
import { useRatesIntoQuery } from '@/store/money';

import { TotalsStrip } from './TotalsStrip';

/** One total over several currencies, only from rates that the user entered, and labelled so. */
export function ConvertedTotal({ all }: { all: Totals[] }) {
  const { t, say } = useWords();
  const go = useGo();
  const { currency: to } = useSettings();
  const { data: rates } = useRatesIntoQuery(to);
  const foreign = all.map(({ currency }) => currency).filter((currency) => currency !== to);
  if (!rates || foreign.length === 0) return null;

  const converted = convertTotals(all, to, rates);
  return (
    <Card testID="converted">
      <AppText strong>{t('money.converted', { currency: to })}</AppText>
      {converted && <TotalsStrip totals={converted} />}
      <AppText size="label" color="soft">
        {t(converted ? 'money.convertedHint' : 'money.needsRates')}
      </AppText>
      {foreign.map((from) => {
        const known = rates.find(({ fromCurrency }) => fromCurrency === from);
        const label = known
          ? say([t('money.rateLine', { from, to, rate: known.rate }), { day: known.date }])
          : t('money.rateQuestion', { from, to });
        return (
          <Button
            key={from}
            kind="mint"
            icon="create-outline"
            label={label}
            onPress={() => go.to({ screen: 'RateForm', params: { from, to, id: known?.id } })}
          />
        );
      })}
    </Card>
  );
}
