// The second tap of a double tap must not land on whatever the first has put under the finger.
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

/** Longer than a slow double tap, and shorter than reading a button. */
const SHIELD_MS = 500;
/** How far a finger strays between two taps. The middle of the next control is at least 48 away. */
const REACH = 32;

interface Touch {
  x: number;
  y: number;
  at: number;
}

let last: Touch | undefined;
let raise: ((touch: Touch) => void) | undefined;

/**
 * False for a press that repeats the last. It goes by the times of the touches, so it holds on a phone too busy to have
 * drawn the shield. A press by keyboard or screen reader has no place, and always counts.
 */
export function isFirstTap(event?: GestureResponderEvent) {
  const { pageX: x, pageY: y, timestamp } = event?.nativeEvent ?? {};
  if (!event || !x || !y) return true;
  const at = timestamp ?? event.timeStamp;
  if (last && Math.abs(at - last.at) < SHIELD_MS && Math.max(Math.abs(x - last.x), Math.abs(y - last.y)) < REACH)
    return false;
  last = { x, y, at };
  raise?.(last);
  return true;
}

/** Lies over the whole app, and for a moment after each tap covers that spot: text boxes and scrims too. */
export function TapShield() {
  const layer = useRef<View>(null);
  const [spot, setSpot] = useState<{ left: number; top: number } | null>(null);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    raise = ({ x, y }) => {
      const { left, top } = layer.current!.getBoundingClientRect();
      setSpot({ left: x - left - REACH, top: y - top - REACH });
      clearTimeout(timer);
      timer = setTimeout(() => setSpot(null), SHIELD_MS);
    };
    return () => {
      raise = undefined;
      clearTimeout(timer);
    };
  }, []);

  return (
    <View ref={layer} collapsable={false} aria-hidden style={styles.layer}>
      {spot && <View collapsable={false} onStartShouldSetResponder={() => true} style={[styles.shield, spot]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  shield: { position: 'absolute', width: REACH * 2, height: REACH * 2 },
});
