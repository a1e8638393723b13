import { useState } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { ImageSize } from '@/lib/media/image-size';

const MAX_SCALE = 8;
const SCALE_STEP = 2;

/** `x` and `y` offset the center of the content from that of its frame. */
type Transform = { x: number; y: number; scale: number };

type Zoom = {
  gesture: ComposedGesture;
  contentStyle: AnimatedStyle<ViewStyle>;
  canZoomIn: boolean;
  canZoomOut: boolean;
  zoomIn: () => void;
  zoomOut: () => void;
  /** Shows more of the content in a direction given as -1, 0 or 1 per axis. */
  panToward: (direction: { x: number; y: number }) => void;
};

/** Multiplies the scale by `factor`, keeping still the point at `focusX`, `focusY` from the center. */
function scaleAround(transform: Transform, factor: number, focusX = 0, focusY = 0): Transform {
  'worklet';
  const scale = clamp(transform.scale * factor, 1, MAX_SCALE);
  const ratio = scale / transform.scale;
  return {
    x: focusX + (transform.x - focusX) * ratio,
    y: focusY + (transform.y - focusY) * ratio,
    scale,
  };
}

/** Pinch, drag and double-tap zoom for content of `contentSize` centered in `frameSize`. */
export function useZoom(contentSize: ImageSize, frameSize: ImageSize): Zoom {
  const transform = useSharedValue<Transform>({ x: 0, y: 0, scale: 1 });
  const [settledScale, setSettledScale] = useState(1);
  const centerX = frameSize.width / 2;
  const centerY = frameSize.height / 2;

  function keepInFrame({ x, y, scale }: Transform): Transform {
    'worklet';
    const maxX = Math.max(0, (contentSize.width * scale) / 2 - centerX);
    const maxY = Math.max(0, (contentSize.height * scale) / 2 - centerY);
    return { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY), scale };
  }

  function animateTo(target: Transform): void {
    transform.set(withTiming(keepInFrame(target)));
    setSettledScale(target.scale);
  }

  function zoomTo(scale: number, focusX?: number, focusY?: number): void {
    animateTo(scaleAround(transform.get(), scale / transform.get().scale, focusX, focusY));
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const scaled = scaleAround(transform.get(), scaleChange, focalX - centerX, focalY - centerY);
      transform.set(keepInFrame(scaled));
    })
    .onEnd(() => scheduleOnRN(setSettledScale, transform.get().scale));
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { x, y, scale } = transform.get();
      transform.set(keepInFrame({ x: x + changeX, y: y + changeY, scale }));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .runOnJS(true)
    .onStart(({ x, y }) => zoomTo(settledScale > 1 ? 1 : SCALE_STEP, x - centerX, y - centerY));

  const contentStyle = useAnimatedStyle(() => {
    const { x, y, scale } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return {
    gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
    contentStyle,
    canZoomIn: settledScale < MAX_SCALE,
    canZoomOut: settledScale > 1,
    zoomIn: () => zoomTo(settledScale * SCALE_STEP),
    zoomOut: () => zoomTo(settledScale / SCALE_STEP),
    panToward(direction) {
      const { x, y } = transform.get();
      animateTo({
        x: x - direction.x * centerX,
        y: y - direction.y * centerY,
        scale: settledScale,
      });
    },
  };
}
