import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';
import { useFills } from '@/context/ThemeContext';
import { useWords } from '@/hooks/useWords';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { FoldContext } from './Notice';
import { Tap } from './Tap';

/** Folds the `Notice`s inside it into one line, once there are two. */
export function NoticeFold({ children }: { children: ReactNode }) {
  const { t } = useWords();
  const fills = useFills();
  const [count, setCount] = useState(0);
  const [open, setOpen] = useState(false);
  return (
    <FoldContext value={{ setCount, folded: count > 1 && !open }}>
      {count > 1 && (
        <Tap testID="notices" aria-expanded={open} style={[styles.line, fills.warnTint]} onPress={() => setOpen(!open)}>
          <Icon name="alert-circle" color="warn" />
          <AppText size="label" strong color="warn" fill>
            {t('home.notices', { number: count })}
          </AppText>
          <Icon name={open ? 'close' : 'chevron-down'} size={20} color="warn" />
        </Tap>
      )}
      {children}
    </FoldContext>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
  },
});
