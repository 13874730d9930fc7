import { PersonRow } from '@/components/people/PersonRow';
import { AppText, type EntryRowProps } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import { giftPhrase } from '@/rules/moi';
import type { Guest } from '@/services/moi/guests';

export function GuestRow({ guest, ...tap }: { guest: Guest } & Pick<EntryRowProps, 'onPress' | 'repeatable'>) {
  const { t, say } = useWords();
  const { lastGiven, gaveHere, lastGivenToFamily: toFamily, familyGaveHere } = guest;
  return (
    <PersonRow person={guest} end={null} {...tap}>
      {lastGiven && (
        <AppText size="label" color="warn">
          {say([t('moi.lastGiven', { gift: giftPhrase(lastGiven) }), lastGiven.date.slice(0, 4)])}
        </AppText>
      )}
      {toFamily && (
        <AppText size="label" color="warn">
          {say([
            t('moi.givenToFamily', { name: toFamily.name, gift: giftPhrase(toFamily) }),
            toFamily.date.slice(0, 4),
          ])}
        </AppText>
      )}
      {gaveHere.length > 0 && (
        <AppText size="label" color="info" strong>
          {t('moi.gaveHere', { gift: gaveHere.map(giftPhrase) })}
        </AppText>
      )}
      {familyGaveHere.map((entry) => (
        <AppText key={entry.id} size="label" color="info">
          {t('moi.familyGaveHere', { name: entry.name, gift: giftPhrase(entry) })}
        </AppText>
      ))}
    </PersonRow>
  );
}
