import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { RADIUS, TONES, type Tone } from '@/constants/theme';
import { useFills } from '@/context/ThemeContext';
import { firstLetter } from '@/rules/text';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface IconDiscProps {
  icon?: IconName;
  /** Without an icon, the disc shows this name's first whole letter. */
  name?: string;
  tone?: Tone;
  size?: number;
}

const USUAL = 40;

export function IconDisc({ icon, name = '', tone = 'good', size = USUAL }: IconDiscProps) {
  const { text, well } = TONES[tone];
  return (
    <View aria-hidden style={[styles.disc, useFills()[well], size !== USUAL && { width: size, height: size }]}>
      {icon ? (
        <Icon name={icon} size={size / 2} color={text} />
      ) : (
        <AppText strong color={text} allowFontScaling={false} style={{ fontSize: size * 0.36, lineHeight: size * 0.6 }}>
          {firstLetter(name)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { width: USUAL, height: USUAL, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
});
