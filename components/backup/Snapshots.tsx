import { Card, EntryRow, Labelled } from '@/components/ui';
import { useRecordCount } from '@/hooks/useRecordCount';
import { useWords } from '@/hooks/useWords';
import { momentOf } from '@/rules/dates';
import { useSnapshotsQuery } from '@/store/backup';

import { useAskToGoBack } from './useAskToGoBack';

export function Snapshots({ onGoBack }: { onGoBack(id: number): void }) {
  const { t, say } = useWords();
  const askToGoBack = useAskToGoBack();
  const recordCount = useRecordCount();
  const { data: snapshots } = useSnapshotsQuery();
  if (!snapshots?.length) return null;
  return (
    <Labelled label={t('backup.snapshots')}>
      <Card rows>
        {snapshots.map(({ id, madeAt, records }) => (
          <EntryRow
            key={id}
            icon="arrow-undo"
            title={say(momentOf(madeAt))}
            detail={recordCount(records)}
            onPress={async () => (await askToGoBack(say([recordCount(records), momentOf(madeAt)]))) && onGoBack(id)}
          />
        ))}
      </Card>
    </Labelled>
  );
}
