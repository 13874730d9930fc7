// The second tap of a double tap must not land on whatever the first has put under the finger.
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent, type ViewStyle } from 'react-native';

/** Longer than a slow double tap, and shorter than reading a button. */
const SHIELD_MS = 500;
/** How far a finger strays between two taps. The middle of the next control is at least 48 away. */
const REACH = 32;

interface Spot {
  x: number;
  y: number;
}

let last: (Spot & { at: number }) | undefined;
let raise: ((spot?: Spot) => void) | undefined;
/** While the shield is up, what waits for it to come down. */
let waiting: (() => void)[] | undefined;

/**
 * False for a press that repeats the last, however many there have been. It goes by the times of the touches, so it holds
 * on a phone too busy to have drawn the shield. A press by keyboard or screen reader has no place, and always counts.
 */
export function isFirstTap(event?: GestureResponderEvent) {
  const { pageX: x, pageY: y, timestamp } = event?.nativeEvent ?? {};
  if (!event || !x || !y) return true;
  const at = timestamp ?? event.timeStamp;
  const repeats =
    last && Math.abs(at - last.at) < SHIELD_MS && Math.max(Math.abs(x - last.x), Math.abs(y - last.y)) < REACH;
  last = { x, y, at };
  raise?.(last);
  return !repeats;
}

/** Covers the whole screen, after a tap whose place the app is not told, such as one in the phone's date picker. */
export const shieldScreen = () => raise?.();

/** False until the shield has come down. A window of the phone's own lies above it, so must not open sooner. */
export function useShieldDown() {
  const [down, setDown] = useState(false);
  useEffect(() => {
    const open = () => setDown(true);
    if (waiting) waiting.push(open);
    else open();
  }, []);
  return down;
}

function lower() {
  waiting?.forEach((open) => open());
  waiting = undefined;
}

/** Lies over the whole app, and for a moment after each tap covers that spot: text boxes and scrims too. */
export function TapShield() {
  const layer = useRef<View>(null);
  const [area, setArea] = useState<ViewStyle | null>(null);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function around({ x, y }: Spot) {
      const { left, top } = layer.current!.getBoundingClientRect();
      return { left: x - left - REACH, top: y - top - REACH, width: REACH * 2, height: REACH * 2 };
    }
    raise = (spot) => {
      setArea(spot ? around(spot) : styles.everywhere);
      clearTimeout(timer);
      waiting ??= [];
      timer = setTimeout(() => {
        setArea(null);
        lower();
      }, SHIELD_MS);
    };
    return () => {
      raise = last = undefined;
      lower();
      clearTimeout(timer);
    };
  }, []);

  return (
    <View ref={layer} collapsable={false} aria-hidden style={[styles.layer, styles.everywhere]}>
      {area && (
        <View
          collapsable={false}
          onStartShouldSetResponder={() => true}
          onResponderGrant={(event) => void isFirstTap(event)}
          style={[styles.shield, area]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', overflow: 'hidden', pointerEvents: 'box-none' },
  everywhere: { top: 0, right: 0, bottom: 0, left: 0 },
  shield: { position: 'absolute' },
});
