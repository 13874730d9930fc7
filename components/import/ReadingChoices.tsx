import { useKindOptions } from '@/components/money/options';
import { Labelled, Segments } from '@/components/ui';
import type { Preview } from '@/hooks/useImport';
import { useWords } from '@/hooks/useWords';
import { EVENTS_IN_FILE } from '@/rules/importing/moiRows';
import type { Corrections } from '@/rules/importing/readSheet';
import { MOI_DIRECTIONS } from '@/schema';

/** Says how the file was read wherever it could be read two ways, and lets the user switch. */
export function ReadingChoices({ preview, onChange }: { preview: Preview; onChange(changes: Corrections): void }) {
  const { t } = useWords();
  const kinds = useKindOptions();
  const { doubtfulDate, dateOrder, unmarked, direction } = preview.reading;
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
      {direction && (preview.survey.into ?? EVENTS_IN_FILE) === EVENTS_IN_FILE && (
        <Labelled label={t('importing.whichWay')}>
          <Segments
            options={MOI_DIRECTIONS.map((value) => ({ value, label: t(`moi.${value}`) }))}
            value={direction}
            onChange={(way) => onChange({ direction: way })}
          />
        </Labelled>
      )}
    </>
  );
}
