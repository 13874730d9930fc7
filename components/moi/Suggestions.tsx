import { AppText, Card, EntryRow, Loaded } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import type { Guest } from '@/services/moi/guests';
import { useMoiGuestsQuery } from '@/store/moi';

import { GuestRow } from './GuestRow';

interface SuggestionsProps {
  eventId: string;
  text: string;
  onPick(guest: Guest): void;
  onNew(): void;
}

/** Picking a guest brings the amounts under the finger, and the next tap is meant for them, so it raises no shield. */
export function Suggestions({ eventId, text, onPick, onNew }: SuggestionsProps) {
  const { t } = useWords();
  return (
    <Loaded query={useMoiGuestsQuery({ eventId, text })}>
      {({ guests, more }) => (
        <>
          <Card rows testID="suggestions">
            {guests.map((guest) => (
              <GuestRow key={guest.id} guest={guest} repeatable onPress={() => onPick(guest)} />
            ))}
            <EntryRow icon="person-add-outline" title={t('people.addAsNew')} end={null} onPress={onNew} />
          </Card>
          {more && (
            <AppText size="label" color="soft">
              {t('moi.moreGuests')}
            </AppText>
          )}
        </>
      )}
    </Loaded>
  );
}
