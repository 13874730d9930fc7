import { useEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View, type ViewStyle } from 'react-native';

import { useDevice } from '@/context/DeviceContext';
import { useDateCheck } from '@/context/TodayContext';

import { DateQuestion } from './DateQuestion';

/** Keeps every figure out of sight while today's date is in doubt. Screens that were open stay as they are beneath. */
export function DateGate({ children }: { children: ReactNode }) {
  const { lifecycle } = useDevice();
  const { believed, doubt } = useDateCheck();
  const overScreens = believed && !!doubt;

  useEffect(() => {
    if (!overScreens) return;
    Keyboard.dismiss();
    return lifecycle.onBack(() => true);
  }, [overScreens, lifecycle]);

  return (
    <>
      <View collapsable={false} aria-hidden={overScreens} style={[styles.screens, overScreens && styles.hidden]}>
        {believed && children}
      </View>
      {doubt && (
        <View style={StyleSheet.absoluteFill}>
          <DateQuestion key={doubt.today} {...doubt} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none', visibility: 'hidden' } as ViewStyle,
});
