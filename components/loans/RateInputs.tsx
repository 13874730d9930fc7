// The interest terms that the forms of a loan and of a pledge share.
import { useFormikContext } from 'formik';
import { z } from 'zod';

import { ChoiceInput, NumberInput } from '@/components/form';
import { Column, Notice } from '@/components/ui';
import { useAsk } from '@/context/AskContext';
import { useWords } from '@/hooks/useWords';
import { parseNumber } from '@/rules/amount';
import { multiply } from '@/rules/decimal';
import {
  DAY_COUNTS,
  looksYearly,
  RATE_UNITS,
  spokenRate,
  usualDayCount,
  type LoanTerms,
  type Rate,
} from '@/rules/loan';
import { typed } from '@/rules/typed';

export const rateValues = (saved?: Rate & Pick<LoanTerms, 'dayCount'>) => ({
  ratePct: saved?.ratePct ?? '',
  rateUnit: saved?.rateUnit ?? 'monthly',
  dayCount: saved?.dayCount ?? usualDayCount('monthly'),
  /** A monthly rate that was saved before is not asked about again. */
  savedMonthlyRate: saved?.rateUnit === 'monthly' ? saved.ratePct : '',
});

type RateValues = ReturnType<typeof rateValues>;

const withoutSign = (text: string) => text.replace(/%\s*$/, '');

export const rateRules = {
  ratePct: z
    .string()
    .transform(withoutSign)
    .pipe(typed.number({ zero: true })),
  rateUnit: z.enum(RATE_UNITS),
  dayCount: z.enum(DAY_COUNTS),
};

const overAYear = (rate: string) => ({ rate, yearly: multiply(rate, 12) });

/** Asks about a monthly rate that looks like a yearly one. True if the form may be saved. */
export function useConfirmRate() {
  const { t } = useWords();
  const ask = useAsk();
  return async (rate: Rate, { savedMonthlyRate }: RateValues) =>
    !looksYearly(rate) ||
    rate.ratePct === savedMonthlyRate ||
    ask({
      title: t('loans.perYearQuestion'),
      message: t('loans.highRate', overAYear(rate.ratePct)),
      confirm: t('loans.keepMonthly', { rate: rate.ratePct }),
      cancel: t('loans.changeRate'),
    });
}

export function RateInput() {
  const { t, say } = useWords();
  const { values, setValues } = useFormikContext<RateValues & { currency: string }>();
  const ratePct = parseNumber(withoutSign(values.ratePct));
  const rate = ratePct === null ? null : { ratePct, rateUnit: values.rateUnit };

  function setUnit(rateUnit: Rate['rateUnit']) {
    const usual = values.dayCount === usualDayCount(values.rateUnit);
    void setValues({ ...values, rateUnit, dayCount: usual ? usualDayCount(rateUnit) : values.dayCount });
  }

  return (
    <Column>
      <NumberInput
        name="ratePct"
        label={t('loans.rate')}
        unit="%"
        hint={rate ? say(spokenRate(rate, values.currency)) : t('loans.rateHint')}
      />
      <ChoiceInput
        name="rateUnit"
        segments
        options={RATE_UNITS.map((value) => ({ value, label: t(`loans.per_${value}`) }))}
        onChange={setUnit}
      />
      {rate && looksYearly(rate) && rate.ratePct !== values.savedMonthlyRate && (
        <Notice
          tone="warn"
          text={t('loans.highRate', overAYear(rate.ratePct))}
          action={{ label: t('loans.makeYearly', { rate: rate.ratePct }), onPress: () => setUnit('yearly') }}
        />
      )}
    </Column>
  );
}

export function DayCountInput() {
  const { t } = useWords();
  const options = DAY_COUNTS.map((value) => ({ value, label: t(`loans.${value}`) }));
  return <ChoiceInput name="dayCount" label={t('loans.dayCount')} options={options} />;
}
