import { StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import { RADIUS, SPACE, TONES, type Tone } from '@/constants/theme';
import { useFills } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';

export function Tag({ label, icon, tone = 'good' }: { label: string; icon?: IconName; tone?: Tone }) {
  const { text, well } = TONES[tone];
  return (
    <Row gap="xs" style={[styles.tag, useFills()[well]]}>
      {icon && <Icon name={icon} size={15} color={text} />}
      <AppText size="caption" strong color={text}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: { maxWidth: '100%', borderRadius: RADIUS.tag, paddingHorizontal: SPACE.sm, paddingVertical: 2 },
});
