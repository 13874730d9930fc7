import { Portal, PortalHost, PortalProvider } from '@gorhom/portal';
import { createContext, useContext, useEffect, useId, useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { themedStyles } from '@/context/ThemeContext';
import { useBackButton } from '@/hooks/useBackButton';
import { useLargeText } from '@/hooks/useLargeText';
import { useWords } from '@/hooks/useWords';

import { AppText } from './AppText';
import { Row } from './Layout';
import { RoundButton } from './RoundButton';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

const CountSheets = createContext((_change: (open: number) => number) => {});

/** Sheets are drawn here, over `children`. They see the contexts above the host, not those of the screen. */
export function SheetHost({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const [open, setOpen] = useState(0);
  return (
    <CountSheets value={setOpen}>
      <PortalProvider shouldAddRootHost={false}>
        <View
          collapsable={false}
          style={styles.behind}
          importantForAccessibility={open ? 'no-hide-descendants' : 'auto'}
        >
          {children}
        </View>
        <PortalHost name="root" />
      </PortalProvider>
    </CountSheets>
  );
}

/** A bottom sheet, open while it is mounted. Keep the state of anything typed in it inside `children`. */
export function Sheet({ title, onClose, tall, children }: SheetPanelProps & { title: string }) {
  const styles = useStyles();
  const { t } = useWords();
  const large = useLargeText();
  const countSheets = useContext(CountSheets);
  // The host gives its sheets no keys, so one would take over the state of another.
  const key = useId();
  useBackButton(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    countSheets((open) => open + 1);
    return () => countSheets((open) => open - 1);
  }, [countSheets]);

  return (
    <Portal>
      <View key={key} role="dialog" aria-modal aria-label={title} style={styles.layer}>
        <SheetPanel tall={tall} onClose={onClose}>
          <View style={styles.grip} />
          <Row style={large && styles.stacked}>
            <AppText role="heading" size={large ? 'heading' : 'title'} fill={!large} style={large && styles.wholeLine}>
              {title}
            </AppText>
            <RoundButton icon="close" tone="plain" label={t('common.close')} onPress={onClose} />
          </Row>
          {children}
        </SheetPanel>
      </View>
    </Portal>
  );
}

const useStyles = themedStyles((colors) => ({
  behind: { flex: 1 },
  layer: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, overflow: 'hidden' },
  stacked: { flexDirection: 'column-reverse', alignItems: 'flex-end', gap: 0 },
  wholeLine: { width: '100%' },
  grip: { alignSelf: 'center', width: 40, height: 4, borderRadius: RADIUS.round, backgroundColor: colors.edge },
}));
