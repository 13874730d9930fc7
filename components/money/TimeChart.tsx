import { AppText, BarChart, Card, Column, SectionTitle } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import { formatMoney } from '@/rules/money';
import { useTotalsOverTimeQuery } from '@/store/money';
import type { Period } from '@/types/calendar';

/** Income and expense in each month of the period's year, or in each year of all time. */
export function TimeChart({ period, currency }: { period: Period; currency: string }) {
  const words = useWords();
  const year = period.slice(0, 4);
  const steps = useTotalsOverTimeQuery(year).currentData?.filter((step) => step.currency === currency) ?? [];
  if (steps.length === 0) return null;

  const most = Math.max(...steps.flatMap(({ income, expense }) => [Number(income), Number(expense)]));
  return (
    <>
      <SectionTitle title={words.t(year ? 'money.byMonth' : 'money.byYear')} aside={words.say([year, currency])} />
      <Card>
        {steps.toReversed().map(({ period: step, income, expense }) => (
          <Column key={step} gap="none">
            <AppText size="label" strong>
              {words.period(step)}
            </AppText>
            <BarChart
              most={most}
              bars={[
                {
                  label: words.t('common.income'),
                  value: Number(income),
                  text: formatMoney({ amount: income, currency }, '+'),
                },
                {
                  label: words.t('common.expense'),
                  value: Number(expense),
                  text: formatMoney({ amount: expense, currency }, '-'),
                  color: 'danger',
                },
              ]}
            />
          </Column>
        ))}
      </Card>
    </>
  );
}
