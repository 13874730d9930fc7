import { useState } from 'react';
import { View } from 'react-native';

import { AppText, Card, Icon, Row, SectionTitle, Segments } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { themedStyles } from '@/context/ThemeContext';
import { useMinute } from '@/hooks/useMinute';
import { useWords } from '@/hooks/useWords';
import { spanWords } from '@/locales/almanacWords';
import type { Slot } from '@/rules/almanac';
import { dayOf } from '@/rules/dates';
import type { Phrase } from '@/types/phrase';

interface SlotsCardProps<Name> {
  title: 'gowri' | 'horai';
  /** Those of the day, then as many of the night. */
  slots: Slot<Name>[];
  /** On today's sheet, yesterday's slots, which run until sunrise. */
  earlier?: Slot<Name>[];
  words(slot: Slot<Name>): Phrase;
}

function SlotRow({ slot, name, current }: { slot: Slot<unknown>; name: Phrase; current: boolean }) {
  const styles = useStyles();
  const { t, say } = useWords();
  return (
    <Row style={[styles.slot, current && styles.current]}>
      <View accessible role="img" aria-label={t(slot.good ? 'almanac.good' : 'almanac.avoid')}>
        <Icon name={slot.good ? 'checkmark-circle' : 'close'} size={18} color={slot.good ? 'action' : 'danger'} />
      </View>
      <Row fill spread gap="xs">
        <AppText size="label" strong>
          {say([name, current ? t('almanac.now') : null])}
        </AppText>
        <AppText size="label" style={styles.time}>
          {say(spanWords(slot))}
        </AppText>
      </Row>
    </Row>
  );
}

/** It opens on the half that holds the present moment. */
export function SlotsCard<Name>({ title, slots, earlier, words }: SlotsCardProps<Name>) {
  const styles = useStyles();
  const { t } = useWords();
  const now = useMinute();
  const half = slots.length / 2;
  const isCurrent = ({ start, end }: Slot<Name>) => now >= +start && now < +end;
  const [night = slots.slice(half).some(isCurrent), setNight] = useState<boolean>();
  const beforeSunrise = earlier?.find(isCurrent);
  const shown = night ? slots.slice(half) : slots.slice(0, half);
  const pastMidnight = shown.find(({ start }) => dayOf(start) > dayOf(slots[0]!.start));
  const options = [
    { value: false, label: t('almanac.day'), icon: 'sunny-outline' },
    { value: true, label: t('almanac.night'), icon: 'moon-outline' },
  ] as const;
  return (
    <>
      <SectionTitle title={t(`almanac.${title}`)} />
      <Segments options={options} value={night} onChange={setNight} />
      <Card rows testID={title}>
        {beforeSunrise && (
          <View>
            <AppText size="caption" strong color="soft" style={styles.caption}>
              {t('almanac.beforeSunrise')}
            </AppText>
            <SlotRow slot={beforeSunrise} name={words(beforeSunrise)} current />
          </View>
        )}
        {shown.map((slot, index) => (
          <View key={index}>
            {slot === pastMidnight && (
              <AppText size="caption" strong color="soft" style={styles.caption}>
                {t('almanac.nextDay', { date: { day: dayOf(slot.start) } })}
              </AppText>
            )}
            <SlotRow slot={slot} name={words(slot)} current={isCurrent(slot)} />
          </View>
        ))}
      </Card>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  slot: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  time: { marginLeft: 'auto', textAlign: 'right' },
  caption: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs, backgroundColor: colors.sunken },
  current: { backgroundColor: colors.tint },
}));
