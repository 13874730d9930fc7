import { Card, EntryRow, Labelled, LineRow, Loaded } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import type { RecordRef } from '@/schema';
import { useRecordLineQuery } from '@/store/records';

/** The record that a reminder is about. */
export function LinkedRecord({ record }: { record: RecordRef }) {
  const { t } = useWords();
  return (
    <Labelled label={t('planner.linked')}>
      <Loaded query={useRecordLineQuery(record)}>
        {(line) => (
          <Card rows>
            {line ? <LineRow line={line} /> : <EntryRow icon="trash" tone="plain" title={t('errors.gone')} />}
          </Card>
        )}
      </Loaded>
    </Labelled>
  );
}
