import { useEffect, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { useKeyboardUp } from '@/hooks/useKeyboardUp';

const EVENTS = ['keyboardWillShow', 'keyboardDidShow', 'keyboardDidHide'] as const;

/**
 * Room for a keyboard that was up before this screen or sheet opened. Those make room only when they hear a keyboard
 * event, and Android sends none when the focus merely moves to another field.
 */
export function InheritedKeyboard() {
  const [height, setHeight] = useState(() => (Keyboard.isVisible() ? Keyboard.metrics()?.height : undefined));
  useEffect(() => {
    const listeners = EVENTS.map((event) => Keyboard.addListener(event, () => setHeight(undefined)));
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return useKeyboardUp() && height ? <View testID="keyboard-room" style={{ height }} /> : null;
}
