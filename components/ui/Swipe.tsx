import type { ComponentProps } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';

import { Page } from './Page';

const SLACK = 16;
const FAR_ENOUGH = 48;

/** A `Page` that can hold a `Swipe`. A root of gestures around the whole app would load their library at launch. */
export function SwipePage(page: ComponentProps<typeof Page>) {
  return (
    <GestureHandlerRootView>
      <Page {...page} />
    </GestureHandlerRootView>
  );
}

/** Turns a `SwipePage` on a sideways swipe, and leaves scrolling alone. Offer buttons for the same steps too. */
export function Swipe({ onStep, ...view }: ViewProps & { onStep(step: -1 | 1): void }) {
  const pan = Gesture.Pan()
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
