import { StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import { RADIUS, TONES, type Tone } from '@/constants/theme';
import { useFills } from '@/context/ThemeContext';

import { Icon } from './Icon';
import { Tap, type TapProps } from './Tap';

interface RoundButtonProps extends Pick<TapProps, 'disabled' | 'repeatable'> {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress(): void;
  /** `band` is for the header. */
  tone?: Tone;
  /** Only the icon, without its disc. */
  bare?: boolean;
}

export function RoundButton({ icon, label, tone = 'band', bare, ...tap }: RoundButtonProps) {
  const fills = useFills();
  const { text, well } = TONES[tone];
  return (
    <Tap aria-label={label} style={[styles.round, !bare && fills[well]]} {...tap}>
      <Icon name={icon} size={24} color={text} />
    </Tap>
  );
}

const styles = StyleSheet.create({ round: { alignItems: 'center', borderRadius: RADIUS.round } });
