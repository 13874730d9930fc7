import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const SLACK = 16;
const FAR_ENOUGH = 48;

/** Turns the page on a sideways swipe, and leaves scrolling alone. Offer buttons for the same steps too. */
export function Swipe({ onStep, ...view }: ViewProps & { onStep(step: -1 | 1): void }) {
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SLACK, SLACK])
    .failOffsetY([-SLACK, SLACK])
    .onEnd(({ translationX }, finished) => {
      if (finished && Math.abs(translationX) >= FAR_ENOUGH) onStep(translationX < 0 ? 1 : -1);
    });
  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false} {...view} />
    </GestureDetector>
  );
}
