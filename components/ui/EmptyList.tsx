import { View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { RADIUS, SPACE, TONES, type Tone } from '@/constants/theme';
import { themedStyles, useColors } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

interface EmptyListProps {
  icon: IconName;
  title: string;
  hint?: string;
  tone?: Tone;
  action?: { label: string; icon?: IconName; onPress(): unknown };
}

export function EmptyList({ icon, title, hint, tone = 'good', action }: EmptyListProps) {
  const styles = useStyles();
  const { text, well } = TONES[tone];
  return (
    <View style={styles.empty}>
      <View style={[styles.disc, { borderColor: useColors()[well] }]}>
        <Icon name={icon} size={52} color={text} />
      </View>
      <AppText size="title" centered>
        {title}
      </AppText>
      {hint ? (
        <AppText color="soft" centered>
          {hint}
        </AppText>
      ) : null}
      {action && <Button icon="add" style={styles.action} {...action} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  empty: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.sm, paddingVertical: SPACE.lg },
  disc: {
    width: 132,
    height: 132,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACE.sm,
    borderWidth: 18,
    borderRadius: RADIUS.round,
    backgroundColor: colors.card,
  },
  action: { marginTop: SPACE.md, paddingHorizontal: SPACE.lg },
}));
