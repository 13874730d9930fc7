import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { SPACE, type Tone } from '@/constants/theme';
import { useLargeText } from '@/hooks/useLargeText';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconDisc } from './IconDisc';
import { Tap, type TapProps } from './Tap';

export interface EntryRowProps extends Pick<TapProps, 'role' | 'aria-checked' | 'repeatable' | 'testID'> {
  title: string;
  detail?: string;
  icon?: IconName;
  /** Shows this name's first letter in the disc. */
  initialOf?: string;
  tone?: Tone;
  /** Usually an `Amount`. Without it, a row that can be tapped ends in a chevron. */
  end?: ReactNode;
  /** Further lines under the detail. */
  children?: ReactNode;
  onPress?(): void;
}

export function EntryRow({ title, detail, icon, initialOf, tone, end, children, onPress, ...rest }: EntryRowProps) {
  const stacked = useLargeText();
  const text = (
    <View style={end ? [styles.text, stacked && styles.wholeLine] : styles.alone}>
      <AppText strong>{title}</AppText>
      {detail ? (
        <AppText size="label" color="soft">
          {detail}
        </AppText>
      ) : null}
      {children}
    </View>
  );
  const content = (
    <>
      {!stacked && (icon || initialOf) ? <IconDisc icon={icon} name={initialOf} tone={tone} /> : null}
      {end ? (
        <View style={styles.body}>
          {text}
          {end}
        </View>
      ) : (
        text
      )}
      {end === undefined && onPress && <Icon name="chevron-forward" size={20} color="soft" />}
    </>
  );
  return onPress ? (
    <Tap style={styles.row} onPress={onPress} {...rest}>
      {content}
    </Tap>
  ) : (
    <View style={styles.row} testID={rest.testID}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 56,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  // An end too wide to leave the text its room goes on a line of its own.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACE.sm,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 132 },
  alone: { flex: 1 },
  wholeLine: { flexBasis: '100%' },
});
