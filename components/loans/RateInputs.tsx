// The interest terms that the forms of a loan and of a pledge share.
import { useFormikContext } from 'formik';
import { z } from 'zod';

import { ChoiceInput, NumberInput } from '@/components/form';
import { Column, Notice } from '@/components/ui';
import { useAsk } from '@/context/AskContext';
import { useWords } from '@/hooks/useWords';
import { parseNumber } from '@/rules/amount';
import { multiply } from '@/rules/decimal';
import { DAY_COUNTS, looksYearly, RATE_UNITS, spokenRate, usualDayCount, type Rate } from '@/rules/loan';
import { typed } from '@/rules/typed';
import type { Debt } from '@/services/loans/debts';

export const rateValues = (saved: Debt | null) => ({
  ratePct: saved?.ratePct ?? '',
  rateUnit: saved?.rateUnit ?? 'monthly',
  dayCount: saved?.dayCount ?? usualDayCount('monthly'),
  hasOwnMethod: !!saved && (saved.interestType === 'compound' || saved.dayCount !== usualDayCount(saved.rateUnit)),
});

export type RateValues = ReturnType<typeof rateValues>;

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

/** A rate that was saved before is not asked about again. */
const isDoubtful = (rate: Rate, saved: Rate | null) =>
  looksYearly(rate) && !(rate.ratePct === saved?.ratePct && rate.rateUnit === saved.rateUnit);

/** Asks about a monthly rate that looks like a yearly one. True if the form may be saved. */
export function useConfirmRate() {
  const { t } = useWords();
  const ask = useAsk();
  return async (rate: Rate, saved: Rate | null) =>
    !isDoubtful(rate, saved) ||
    ask({
      title: t('loans.perYearQuestion'),
      message: t('loans.highRate', overAYear(rate.ratePct)),
      confirm: t('loans.keepMonthly', { rate: rate.ratePct }),
      cancel: t('loans.changeRate'),
    });
}

export function RateInput() {
  const { t, say } = useWords();
  const { values, initialValues, setFieldValue } = useFormikContext<
    RateValues & { currency: string; planKind: string }
  >();
  const ratePct = parseNumber(withoutSign(values.ratePct));
  const rate = ratePct === null ? null : { ratePct, rateUnit: values.rateUnit };

  return (
    <Column>
      <NumberInput
        name="ratePct"
        label={t('loans.rate')}
        unit="%"
        hint={
          values.planKind === 'instalments' && !Number(ratePct)
            ? t('loans.noRateHint')
            : rate
              ? say(spokenRate(rate, values.currency))
              : t('loans.rateHint')
        }
      />
      <ChoiceInput
        name="rateUnit"
        segments
        options={RATE_UNITS.map((value) => ({ value, label: t(`loans.per_${value}`) }))}
      />
      {rate && isDoubtful(rate, initialValues) && (
        <Notice
          tone="warn"
          text={t('loans.highRate', overAYear(rate.ratePct))}
          action={{
            label: t('loans.makeYearly', { rate: rate.ratePct }),
            onPress: () => setFieldValue('rateUnit', 'yearly'),
          }}
        />
      )}
      {rate && initialValues.ratePct !== '' && rate.ratePct !== initialValues.ratePct && (
        <Notice text={t('loans.rateCorrected')} />
      )}
    </Column>
  );
}

export function DayCountInput() {
  const { t } = useWords();
  const options = DAY_COUNTS.map((value) => ({ value, label: t(`loans.${value}`) }));
  return <ChoiceInput name="dayCount" label={t('loans.dayCount')} options={options} />;
}
