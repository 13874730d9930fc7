import { createContext, useContext, useLayoutEffect, type Dispatch, type SetStateAction } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { RADIUS, SPACE, TONES, type Tone } from '@/constants/theme';
import { useFills } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Tap } from './Tap';

interface NoticeProps {
  text: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress(): void };
}

/** Set by a `NoticeFold`, which counts the notices inside it. */
export const FoldContext = createContext<{ folded?: boolean; setCount?: Dispatch<SetStateAction<number>> }>({});

/** What happened and what to do, beside its cause. */
export function Notice({ text, tone = 'info', icon, action }: NoticeProps) {
  const { text: color, well } = TONES[tone];
  const alarming = tone === 'danger' || tone === 'warn';
  const fills = useFills();
  const { folded, setCount } = useContext(FoldContext);

  useLayoutEffect(() => {
    if (!setCount) return;
    setCount((count) => count + 1);
    return () => setCount((count) => count - 1);
  }, [setCount]);

  if (folded) return null;
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live={tone === 'danger' ? 'assertive' : undefined}
      collapsable={false}
      style={[styles.notice, fills[well]]}
    >
      <Row>
        <Icon name={icon ?? (alarming ? 'alert-circle' : 'information-circle')} color={color} />
        <AppText size="label" color={color} fill>
          {text}
        </AppText>
      </Row>
      {action && (
        <Tap style={styles.action} onPress={action.onPress}>
          <AppText size="label" strong color={color}>
            {action.label}
          </AppText>
          <Icon name="chevron-forward" size={16} color={color} />
        </Tap>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACE.md, borderRadius: RADIUS.control },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-end',
    maxWidth: '100%',
    gap: SPACE.xs,
    marginBottom: -SPACE.md,
  },
});
