import { useState } from 'react';
import type { LayoutChangeEvent, ViewStyle } from 'react-native';
import {
  Gesture,
  type PanGesture,
  type PinchGesture,
  type TapGesture,
} from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { spacing } from '@/constants/theme';
import type { Point } from '@/lib/cards/editor/occlusion-boxes';
import { fitImageSize, type ImageSize } from '@/lib/media/image-size';

const MAX_SCALE = 8;
const SCALE_STEP = 2;
const IMAGE_MARGIN = spacing.md;

/** `x` and `y` offset the center of the content from that of its frame. */
type Transform = { x: number; y: number; scale: number };

export type Zoom = {
  pinchGesture: PinchGesture;
  panGesture: PanGesture;
  doubleTapGesture: TapGesture;
  /** The layout handler of the frame, which centers the image and receives the gestures. */
  measureFrame: (event: LayoutChangeEvent) => void;
  /** The size of the image in the frame at a scale of 1. */
  fittedSize: ImageSize;
  contentStyle: AnimatedStyle<ViewStyle>;
  /** The scale after the last gesture or button. */
  scale: number;
  canZoomIn: boolean;
  zoomIn: () => void;
  zoomOut: () => void;
  /** Shows more of the image in the direction of a unit vector. */
  panToward: (direction: Point) => void;
  /** Converts a point of the frame, by default its center, to fractions of the image. */
  getImagePoint: (framePoint?: Point) => Point;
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

/** Fits an image into a frame and zooms it. A pan takes at least `minPanPointers` fingers. */
export function useZoom(imageSize: ImageSize, minPanPointers: number): Zoom {
  const [frameSize, setFrameSize] = useState({ width: 0, height: 0 });
  const fittedSize = fitImageSize(imageSize, {
    width: frameSize.width - 2 * IMAGE_MARGIN,
    height: frameSize.height - 2 * IMAGE_MARGIN,
  });
  const transform = useSharedValue<Transform>({ x: 0, y: 0, scale: 1 });
  const [settledScale, setSettledScale] = useState(1);
  const centerX = frameSize.width / 2;
  const centerY = frameSize.height / 2;

  function keepInFrame({ x, y, scale }: Transform): Transform {
    'worklet';
    const maxX = Math.max(0, (fittedSize.width * scale) / 2 + IMAGE_MARGIN - centerX);
    const maxY = Math.max(0, (fittedSize.height * scale) / 2 + IMAGE_MARGIN - centerY);
    return { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY), scale };
  }

  function animateTo(target: Transform): void {
    transform.set(withTiming(keepInFrame(target)));
    setSettledScale(target.scale);
  }

  function zoomTo(scale: number, focusX?: number, focusY?: number): void {
    animateTo(scaleAround(transform.get(), scale / transform.get().scale, focusX, focusY));
  }

  const pinchGesture = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const scaled = scaleAround(transform.get(), scaleChange, focalX - centerX, focalY - centerY);
      transform.set(keepInFrame(scaled));
    })
    .onEnd(() => scheduleOnRN(setSettledScale, transform.get().scale));
  const panGesture = Gesture.Pan()
    .minPointers(minPanPointers)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { x, y, scale } = transform.get();
      transform.set(keepInFrame({ x: x + changeX, y: y + changeY, scale }));
    });
  const doubleTapGesture = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .runOnJS(true)
    .onStart(({ x, y }) => zoomTo(settledScale > 1 ? 1 : SCALE_STEP, x - centerX, y - centerY));

  const contentStyle = useAnimatedStyle(() => {
    const { x, y, scale } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return {
    pinchGesture,
    panGesture,
    doubleTapGesture,
    measureFrame: ({ nativeEvent: { layout } }) =>
      setFrameSize({ width: layout.width, height: layout.height }),
    fittedSize,
    contentStyle,
    canZoomIn: settledScale < MAX_SCALE,
    scale: settledScale,
    zoomIn: () => zoomTo(settledScale * SCALE_STEP),
    zoomOut: () => zoomTo(settledScale / SCALE_STEP),
    getImagePoint(framePoint = { x: centerX, y: centerY }) {
      const { x, y, scale } = transform.get();
      return {
        x: 0.5 + (framePoint.x - centerX - x) / (fittedSize.width * scale),
        y: 0.5 + (framePoint.y - centerY - y) / (fittedSize.height * scale),
      };
    },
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
