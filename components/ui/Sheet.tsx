import { Portal, PortalHost, PortalProvider } from '@gorhom/portal';
import { createContext, useContext, useEffect, useId, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useBackButton } from '@/hooks/useBackButton';

import { SheetPanel, type SheetPanelProps } from './SheetPanel';

const CountSheets = createContext((_change: (open: number) => number) => {});

/** Sheets are drawn here, over `children`. They see the contexts above the host, not those of the screen. */
export function SheetHost({ children }: { children: ReactNode }) {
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

/** Lifts a `SheetPanel` into the host. */
export function SheetLayer({ title, onClose, children }: Pick<SheetPanelProps, 'title' | 'onClose' | 'children'>) {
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
        {children}
      </View>
    </Portal>
  );
}

/** A bottom sheet, open while it is mounted. Keep the state of anything typed in it inside `children`. */
export function Sheet(props: SheetPanelProps) {
  return (
    <SheetLayer title={props.title} onClose={props.onClose}>
      <SheetPanel {...props} />
    </SheetLayer>
  );
}

const styles = StyleSheet.create({
  behind: { flex: 1 },
  layer: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, overflow: 'hidden' },
});
