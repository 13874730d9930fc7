import type { LayoutChangeEvent } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

const MOST_ZOOM = 8;

/** Pinching and dragging a view that never leaves its frame. */
export function useZoom() {
  const frame = useSharedValue({ width: 0, height: 0 });
  const view = useSharedValue({ scale: 1, x: 0, y: 0 });

  /** Zooms about the middle of the frame, and then moves. */
  const change = (factor: number, byX: number, byY: number) => {
    'worklet';
    const [old, { width, height }] = [view.get(), frame.get()];
    const scale = clamp(old.scale * factor, 1, MOST_ZOOM);
    const [grown, slack] = [scale / old.scale, (scale - 1) / 2];
    view.set({
      scale,
      x: clamp(old.x * grown + byX, -slack * width, slack * width),
      y: clamp(old.y * grown + byY, -slack * height, slack * height),
    });
  };

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    'worklet';
    change(scaleChange, 0, 0);
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      change(1, changeX, changeY);
    });

  return {
    gesture: Gesture.Simultaneous(pinch, pan),
    style: useAnimatedStyle(() => {
      const { scale, x, y } = view.get();
      return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
    }),
    onLayout: ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
      frame.set({ width: layout.width, height: layout.height }),
    zoomBy: (factor: number) => change(factor, 0, 0),
  };
}
