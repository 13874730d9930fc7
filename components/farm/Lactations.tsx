import { BarChart, Card, SectionTitle } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import { litresPhrase } from '@/rules/milk';
import type { AnimalPage } from '@/services/farm/animalPage';

export function Lactations({ lactations }: Pick<AnimalPage, 'lactations'>) {
  const { t, say } = useWords();
  if (lactations.length === 0) return null;
  const bars = lactations.map(({ from, days, litres }) => ({
    label: say([{ day: from }, days === null ? null : t('wages.days', { count: days })]),
    value: Number(litres),
    text: say(litresPhrase(litres)),
  }));
  return (
    <Card testID="lactations">
      <SectionTitle title={t('farm.lactations')} />
      <BarChart bars={bars} />
    </Card>
  );
}
