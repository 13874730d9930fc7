import { StyleSheet, View } from 'react-native';

import { AppText, IconDisc, Row, Tag } from '@/components/ui';
import { SPACE, TOUCH } from '@/constants/theme';
import { useToday } from '@/context/TodayContext';
import { useLargeText } from '@/hooks/useLargeText';
import { useWords } from '@/hooks/useWords';
import { hasDied } from '@/rules/almanac';
import { ageOn } from '@/rules/birthdays';
import type { PersonDetails } from '@/services/people/people';
import { MONTHS } from '@/locales/calendarWords';

/** Who this is, in the header. The disc reaches up between the header's buttons. */
export function PersonBand({ person }: { person: PersonDetails }) {
  const { t, say, lang } = useWords();
  const { name, fullName, relation, village, kinName, birthday, birthYear } = person;
  const title = fullName || t('people.unnamed');
  const about = say([relation, village, kinName]);
  const age = ageOn(useToday(), birthday, birthYear);
  const born = birthday && { day: Number(birthday.slice(3)), month: MONTHS[lang][Number(birthday.slice(0, 2)) - 1]! };
  return (
    <View style={styles.band}>
      <IconDisc name={name || title} size={64} />
      <AppText role="heading" size={useLargeText() ? 'heading' : 'title'} color="onBand" centered>
        {title}
      </AppText>
      {about ? (
        <AppText size="label" color="onBandSoft" centered>
          {about}
        </AppText>
      ) : null}
      <Row wrap gap="xs" style={styles.tags}>
        {born ? <Tag tone="band" icon="mdi:cake-variant" label={t('people.birthdayOn', born)} /> : null}
        {age !== null && !hasDied(person) && <Tag tone="band" label={t('people.age', { age })} />}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  band: { alignItems: 'center', gap: SPACE.xs, marginTop: -TOUCH - SPACE.sm, pointerEvents: 'none' },
  tags: { maxWidth: '100%', justifyContent: 'center' },
});
