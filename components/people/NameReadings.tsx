import { Chips, Labelled } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import type { NameReading } from '@/rules/names/villages';

interface NameReadingsProps {
  readings: NameReading[];
  /** The name that will be saved. */
  name: string;
  onPick(reading: NameReading): void;
}

/** Where a word of a new person's name may be their village, shows how it was taken and offers the other way. */
export function NameReadings({ readings, name, onPick }: NameReadingsProps) {
  const { t } = useWords();
  if (readings.length < 2) return null;
  const options = readings.map((value) => ({
    value,
    label: value.village ? t('people.nameAndVillage', { ...value }) : value.name,
  }));
  return (
    <Labelled label={t('people.saveAs')}>
      <Chips options={options} value={readings.find((reading) => reading.name === name)} onChange={onPick} />
    </Labelled>
  );
}
