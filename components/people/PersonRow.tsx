import { AppText, EntryRow, type EntryRowProps } from '@/components/ui';
import { useLargeText } from '@/hooks/useLargeText';
import { useWords } from '@/hooks/useWords';
import { withBreaks } from '@/rules/names/villages';
import type { PersonCard } from '@/services/people/identity';
import type { Phrase } from '@/types/phrase';

export const personPhrase = ({ fullName, village, kinName }: PersonCard): Phrase => [fullName, village, kinName];

interface PersonRowProps extends Pick<EntryRowProps, 'end' | 'children' | 'onPress' | 'repeatable' | 'testID'> {
  /** Missing, or blank, for someone who was deleted for ever. */
  person: PersonCard | undefined;
}

/** A person with all that tells them from a namesake. */
export function PersonRow({ person, children, ...row }: PersonRowProps) {
  const { t, say } = useWords();
  const large = useLargeText();
  const { name, fullName, village, kinName, relation } = person ?? {};
  const title = fullName || t('people.unnamed');
  const rest = say([kinName, relation]);
  return (
    <EntryRow initialOf={name || title} title={title} end={large ? null : undefined} {...row}>
      {village || rest ? (
        <AppText size="label" color="soft">
          <AppText size="label" strong>
            {large && village ? withBreaks(village) : village}
          </AppText>
          {village && rest ? ` · ${rest}` : rest}
        </AppText>
      ) : null}
      {children}
    </EntryRow>
  );
}
