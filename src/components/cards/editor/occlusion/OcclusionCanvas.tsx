import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { createStore } from 'zustand/vanilla';

import { StoredImage } from '@/components/cards/media/StoredImage';
import { sizes, spacing } from '@/constants/theme';
import type { Zoom } from '@/hooks/cards/use-zoom';
import type { OcclusionBox } from '@/lib/cards/card-content';
import { applyDrag, startDrag, type Point } from '@/lib/cards/editor/occlusion-boxes';
import type { ImageSize } from '@/lib/media/image-size';

import { EditableBox } from './EditableBox';

const HANDLE_RADIUS = sizes.touchTarget / 2;
const MIN_DRAG_DISTANCE = 6;

type DragState = { origin: Point | null };
type DraggedBox = { index: number; box: OcclusionBox };

type Props = {
  fileName: string;
  boxes: OcclusionBox[];
  selectedIndex: number;
  newVariant: number;
  zoom: Zoom;
  onLoadImage: (size: ImageSize) => void;
  /** `index` is -1 for no box. */
  onSelect: (index: number) => void;
  /** `index` is `boxes.length` for a new box. */
  onSaveBox: (index: number, box: OcclusionBox) => void;
};

export function OcclusionCanvas({
  fileName,
  boxes,
  selectedIndex,
  newVariant,
  zoom,
  onLoadImage,
  onSelect,
  onSaveBox,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [draggedBox, setDraggedBox] = useState<DraggedBox | null>(null);
  // `origin` is `null` once a second finger has made the touch a zoom. Unlike React state and a
  // shared value, a store is written synchronously, so the next event never reads the old origin.
  const [dragStore] = useState(() => createStore<DragState>(() => ({ origin: null })));

  function getDraggedBox(framePoint: Point): DraggedBox | null {
    const { origin } = dragStore.getState();
    if (!origin) return null;
    const point = zoom.getImagePoint(framePoint);
    const radius = HANDLE_RADIUS / zoom.scale;
    const handleRadius = { x: radius / zoom.fittedSize.width, y: radius / zoom.fittedSize.height };
    const drag = startDrag(origin, { boxes, selectedIndex, handleRadius, newVariant });
    const distance = { x: point.x - origin.x, y: point.y - origin.y };
    return { index: drag.index, box: applyDrag(drag, distance) };
  }

  function finishDrag(result: DraggedBox | null): void {
    if (!result) return setDraggedBox(null);
    onSaveBox(result.index, result.box);
    // A new box stays unselected, or its handles would catch the drag across the next label.
    onSelect(result.index < boxes.length ? result.index : -1);
  }

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(MIN_DRAG_DISTANCE)
    .onBegin((event) => dragStore.setState({ origin: zoom.getImagePoint(event) }))
    .onUpdate((event) => {
      if (event.numberOfPointers > 1) dragStore.setState({ origin: null });
      setDraggedBox(getDraggedBox(event));
    })
    .onEnd((event, isReleased) => finishDrag(isReleased ? getDraggedBox(event) : null));

  // An overlay receives new props one render late, so the dragged box stays until they arrive.
  const [previousBoxes, setPreviousBoxes] = useState(boxes);
  if (boxes !== previousBoxes) {
    setPreviousBoxes(boxes);
    setDraggedBox(null);
  }
  const visibleBoxes = [...boxes];
  if (draggedBox) visibleBoxes[draggedBox.index] = draggedBox.box;

  return (
    <GestureDetector
      gesture={Gesture.Simultaneous(dragGesture, zoom.pinchGesture, zoom.panGesture)}
    >
      <View onLayout={zoom.measureFrame} style={styles.frame}>
        <Animated.View testID="occlusion-image" style={[zoom.fittedSize, zoom.contentStyle]}>
          <StoredImage
            fileName={fileName}
            contentFit="fill"
            missingLabel={t('cards.image.missing')}
            onLoad={onLoadImage}
            style={styles.image}
          />
          {visibleBoxes.map((box, index) => (
            <EditableBox
              key={index}
              box={box}
              boxNumber={index + 1}
              isSelected={index === (draggedBox?.index ?? selectedIndex)}
              scale={zoom.scale}
              onPress={() => onSelect(index === selectedIndex ? -1 : index)}
            />
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  image: { ...StyleSheet.absoluteFill, borderRadius: spacing.sm, pointerEvents: 'none' },
});
