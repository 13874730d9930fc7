import { Notice } from '@/components/ui';
import type { Importing, Preview } from '@/hooks/useImport';
import { useWords } from '@/hooks/useWords';
import { formatNumber } from '@/rules/money';

import { SomeRows } from './SomeRows';

/** What to check before importing, and whatever in the file is left out. */
export function Cautions({ importing, preview }: { importing: Importing; preview: Preview }) {
  const { t, say } = useWords();
  const { reading, survey, corrections } = preview;
  const { heldIn, cautions = [] } = survey;
  const keep = (line: number) => importing.correct({ keptLines: [...(corrections.keptLines ?? []), line] });
  return (
    <>
      {heldIn && (
        <Notice
          tone="warn"
          text={t('importing.heldIn', { number: formatNumber(heldIn.rows), name: heldIn.name })}
          action={{ label: t('importing.chooseThat'), onPress: () => importing.chooseInto(heldIn.id) }}
        />
      )}
      {[...reading.cautions, ...cautions].map((caution, index) => (
        <Notice key={index} tone="warn" text={say(caution)} />
      ))}
      <SomeRows
        items={reading.totalRows}
        first={2}
        row={(row) => (
          <Notice
            tone="warn"
            text={t('importing.summedRow', row)}
            action={{ label: t('importing.keepRow'), onPress: () => keep(row.line) }}
          />
        )}
      />
      {reading.leftOut.length > 0 && <Notice text={t('importing.leftOut', { columns: reading.leftOut })} />}
    </>
  );
}
