import { TotalsStrips } from '@/components/money/TotalsStrip';
import { Card, Loaded, SectionTitle } from '@/components/ui';
import { useToday } from '@/context/TodayContext';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import { monthOf } from '@/rules/dates';
import { useCategoryTotalsQuery } from '@/store/money';

export function MonthCard() {
  const { t, month } = useWords();
  const go = useGo();
  const period = monthOf(useToday());
  return (
    <>
      <SectionTitle title={t('home.thisMonth')} aside={month(period)} />
      <Loaded query={useCategoryTotalsQuery({ period })}>
        {(all) => (
          <Card onPress={() => go.to({ screen: 'Summary', params: { period } })}>
            <TotalsStrips all={all} />
          </Card>
        )}
      </Loaded>
    </>
  );
}
