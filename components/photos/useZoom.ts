import { useState } from 'react';
import { Animated, type LayoutChangeEvent } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';

const MOST_ZOOM = 8;

const clamp = (value: number, least: number, most: number) => Math.min(Math.max(value, least), most);

function createZoom() {
  let frame = { width: 0, height: 0 };
  let view = { scale: 1, x: 0, y: 0 };
  const [drawnScale, drawnAt] = [new Animated.Value(1), new Animated.ValueXY()];

  /** Zooms about the middle of the frame, and then moves. */
  function change(factor: number, byX: number, byY: number) {
    const scale = clamp(view.scale * factor, 1, MOST_ZOOM);
    const [grown, slack] = [scale / view.scale, (scale - 1) / 2];
    view = {
      scale,
      x: clamp(view.x * grown + byX, -slack * frame.width, slack * frame.width),
      y: clamp(view.y * grown + byY, -slack * frame.height, slack * frame.height),
    };
    drawnScale.setValue(scale);
    drawnAt.setValue(view);
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => change(scaleChange, 0, 0));
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => change(1, changeX, changeY));

  return {
    gesture: Gesture.Simultaneous(pinch, pan),
    style: { transform: [...drawnAt.getTranslateTransform(), { scale: drawnScale }] },
    onLayout: ({ nativeEvent }: LayoutChangeEvent) => void (frame = nativeEvent.layout),
    zoomBy: (factor: number) => change(factor, 0, 0),
  };
}

/** Pinching and dragging a view that never leaves its frame. */
export const useZoom = () => useState(createZoom)[0];
