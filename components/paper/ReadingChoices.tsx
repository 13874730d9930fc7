import { useKindOptions } from '@/components/money/options';
import { Labelled, Segments } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import type { Corrections, Reading } from '@/rules/importing/readSheet';

/** Says how the file was read wherever it could be read two ways, and lets the user switch. */
export function ReadingChoices({ reading, onChange }: { reading: Reading; onChange(changes: Corrections): void }) {
  const { t } = useWords();
  const kinds = useKindOptions();
  const { doubtfulDate, dateOrder, unmarked } = reading;
  return (
    <>
      {doubtfulDate ? (
        <Labelled label={t(`importing.read_${dateOrder}`, { cell: doubtfulDate })}>
          <Segments
            options={(['dayFirst', 'monthFirst'] as const).map((value) => ({ value, label: t(`importing.${value}`) }))}
            value={dateOrder}
            onChange={(order) => onChange({ dateOrder: order })}
          />
        </Labelled>
      ) : null}
      {unmarked && (
        <Labelled label={t(`importing.unmarked_${unmarked}`)}>
          <Segments options={kinds} value={unmarked} onChange={(kind) => onChange({ unmarked: kind })} />
        </Labelled>
      )}
    </>
  );
}
