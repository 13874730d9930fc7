import { PersonRow } from '@/components/people/PersonRow';
import { AppText } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import { giftPhrase } from '@/rules/moi';
import type { Guest } from '@/services/moi/guests';

export function GuestRow({ guest, onPress }: { guest: Guest; onPress?(): void }) {
  const { t, say } = useWords();
  const { lastGiven, gaveHere } = guest;
  return (
    <PersonRow person={guest} end={null} onPress={onPress}>
      {lastGiven && (
        <AppText size="label" color="warn">
          {say([t('moi.lastGiven', { gift: giftPhrase(lastGiven) }), lastGiven.date.slice(0, 4)])}
        </AppText>
      )}
      {gaveHere.length > 0 && (
        <AppText size="label" color="info" strong>
          {t('moi.gaveHere', { gift: gaveHere.map(giftPhrase) })}
        </AppText>
      )}
    </PersonRow>
  );
}
