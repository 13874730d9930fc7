import { useState } from 'react';

import { AppText, Card, EntryRow, PickSheet, SectionTitle, Tag } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import { fieldsOf, labelOf, withColumn, type Columns, type ImportField } from '@/rules/importing/columns';
import type { Reading } from '@/rules/importing/readSheet';
import { tidyLine } from '@/rules/text';

const SHOWN_LENGTH = 40;
/** A sheet can have thousands of columns; no list of records does. */
const MOST_COLUMNS = 60;

export function ColumnChoices({ reading, onChange }: { reading: Reading; onChange(columns: Columns): void }) {
  const { t, say } = useWords();
  const [open, setOpen] = useState<number>();
  const { columns, headings, samples, target } = reading;
  const short = (cell = '') => tidyLine(cell).slice(0, SHOWN_LENGTH);
  const titleOf = (index: number) => short(headings[index]) || t('importing.columnNumber', { number: index + 1 });
  const nameOf = (field: ImportField | null) => (field ? say(labelOf(field)) : t('importing.leaveOut'));

  return (
    <>
      <SectionTitle title={t('importing.columns')} />
      <AppText size="label" color="soft">
        {t('importing.columnsHint')}
      </AppText>
      <Card rows testID="import-columns">
        {columns
          .slice(0, MOST_COLUMNS)
          .map((field, index) =>
            headings[index] || samples[index] ? (
              <EntryRow
                key={index}
                title={titleOf(index)}
                detail={short(samples[index])}
                end={<Tag label={nameOf(field)} icon={field ? 'checkmark' : 'close'} tone={field ? 'good' : 'plain'} />}
                onPress={() => setOpen(index)}
              />
            ) : null,
          )}
      </Card>
      {open !== undefined && (
        <PickSheet
          title={titleOf(open)}
          options={[null, ...fieldsOf(target)].map((value) => ({ value, label: nameOf(value) }))}
          value={columns[open]}
          onPick={(field) => onChange(withColumn(columns, open, field))}
          onClose={() => setOpen(undefined)}
        />
      )}
    </>
  );
}
