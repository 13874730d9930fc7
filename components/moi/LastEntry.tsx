import { AppText, Button, Column, Icon, Row } from '@/components/ui';
import { useAct } from '@/hooks/useAct';
import { useLargeText } from '@/hooks/useLargeText';
import { useWords } from '@/hooks/useWords';
import type { UndoToken } from '@/services/db/types';
import type { MoiEntry } from '@/services/moi/entries';
import { useRecordQuery, useUndoMutation } from '@/store/records';
import type { Phrase } from '@/types/phrase';

export interface SavedEntry {
  id: string;
  what: Phrase;
  undo: UndoToken;
}

/** The entry just saved. Its Undo stays until the next one, however long the queue pauses. */
export function LastEntry({ entry, onUndone }: { entry: SavedEntry; onUndone(): void }) {
  const { t, say } = useWords();
  const act = useAct();
  const large = useLargeText();
  const [reverse] = useUndoMutation();
  const { currentData: row } = useRecordQuery({ table: 'moiEntries', id: entry.id });
  const serial = (row as MoiEntry | null | undefined)?.serial;
  const Holder = large ? Column : Row;
  return (
    <Holder role="status" aria-live="polite" testID="last-entry">
      {!large && <Icon name="checkmark-circle" color="action" />}
      <Column fill={!large} gap="none">
        <AppText size="caption" color="soft">
          {say([t('moi.lastEntry'), serial ? t('moi.serial', { serial }) : null])}
        </AppText>
        <AppText size="label" strong>
          {say(entry.what)}
        </AppText>
      </Column>
      <Button
        kind="text"
        icon="arrow-undo"
        label={t('common.undo')}
        onPress={async () => (await act(reverse(entry.undo))) && onUndone()}
      />
    </Holder>
  );
}
