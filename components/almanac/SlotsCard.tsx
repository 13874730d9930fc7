import { useState } from 'react';
import { View } from 'react-native';

import { AppText, Card, Icon, Row, SectionTitle, Segments } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { themedStyles } from '@/context/ThemeContext';
import { useMinute } from '@/hooks/useMinute';
import { useWords } from '@/hooks/useWords';
import { spanWords } from '@/locales/almanacWords';
import type { Slot } from '@/rules/almanac';
import type { Phrase } from '@/types/phrase';

interface SlotsCardProps<Name> {
  title: 'gowri' | 'horai';
  /** Those of the day, then as many of the night. */
  slots: Slot<Name>[];
  words(slot: Slot<Name>): Phrase;
}

export function SlotsCard<Name>({ title, slots, words }: SlotsCardProps<Name>) {
  const styles = useStyles();
  const { t, say } = useWords();
  const now = useMinute();
  const [night, setNight] = useState(false);
  const half = slots.length / 2;
  const options = [
    { value: false, label: t('almanac.day'), icon: 'sunny-outline' },
    { value: true, label: t('almanac.night'), icon: 'moon-outline' },
  ] as const;
  return (
    <>
      <SectionTitle title={t(`almanac.${title}`)} />
      <Segments options={options} value={night} onChange={setNight} />
      <Card rows testID={title}>
        {(night ? slots.slice(half) : slots.slice(0, half)).map((slot, index) => {
          const current = now >= +slot.start && now < +slot.end;
          return (
            <Row key={index} style={[styles.slot, current && styles.current]}>
              <View accessible role="img" aria-label={t(slot.good ? 'almanac.good' : 'almanac.avoid')}>
                <Icon
                  name={slot.good ? 'checkmark-circle' : 'close'}
                  size={18}
                  color={slot.good ? 'action' : 'danger'}
                />
              </View>
              <Row fill spread gap="xs">
                <AppText size="label" strong>
                  {say([words(slot), current ? t('almanac.now') : null])}
                </AppText>
                <AppText size="label" style={styles.time}>
                  {say(spanWords(slot))}
                </AppText>
              </Row>
            </Row>
          );
        })}
      </Card>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  slot: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  time: { marginLeft: 'auto', textAlign: 'right' },
  current: { backgroundColor: colors.tint },
}));
