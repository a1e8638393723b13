import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { StoredImage } from '@/components/cards/media/StoredImage';
import { sizes, spacing } from '@/constants/theme';
import { useImageSize } from '@/hooks/cards/use-image-size';
import type { OcclusionBox } from '@/lib/cards/card-content';
import { applyDrag, startDrag, type Point } from '@/lib/cards/editor/occlusion-boxes';
import { fitImageSize } from '@/lib/media/image-size';

import { EditableBox } from './EditableBox';

const HANDLE_RADIUS = sizes.touchTarget / 2;
const MIN_DRAG_DISTANCE = 6;
/** Leaves room to grab the handle of a box at the edge of the image. */
const IMAGE_MARGIN = spacing.lg;

type DraggedBox = { index: number; box: OcclusionBox };

type Props = {
  fileName: string;
  boxes: OcclusionBox[];
  selectedIndex: number;
  newVariant: number;
  onSelect: (index: number) => void;
  /** `index` is `boxes.length` for a new box. */
  onSaveBox: (index: number, box: OcclusionBox) => void;
};

export function OcclusionCanvas({
  fileName,
  boxes,
  selectedIndex,
  newVariant,
  onSelect,
  onSaveBox,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [imageSize, recordImageSize] = useImageSize(fileName);
  const [frameSize, setFrameSize] = useState({ width: 0, height: 0 });
  const [draggedBox, setDraggedBox] = useState<DraggedBox | null>(null);
  const dragOrigin = useSharedValue<Point>({ x: 0, y: 0 });
  const { width, height } = fitImageSize(imageSize, {
    width: frameSize.width - 2 * IMAGE_MARGIN,
    height: frameSize.height - 2 * IMAGE_MARGIN,
  });

  function getImagePoint(framePoint: Point): Point {
    return {
      x: 0.5 + (framePoint.x - frameSize.width / 2) / width,
      y: 0.5 + (framePoint.y - frameSize.height / 2) / height,
    };
  }

  function getDraggedBox(framePoint: Point): DraggedBox {
    const origin = dragOrigin.get();
    const point = getImagePoint(framePoint);
    const handleRadius = { x: HANDLE_RADIUS / width, y: HANDLE_RADIUS / height };
    const drag = startDrag(origin, { boxes, selectedIndex, handleRadius, newVariant });
    return {
      index: drag.index,
      box: applyDrag(drag, { x: point.x - origin.x, y: point.y - origin.y }),
    };
  }

  const panGesture = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(MIN_DRAG_DISTANCE)
    .onBegin((event) => dragOrigin.set(getImagePoint(event)))
    .onUpdate((event) => setDraggedBox(getDraggedBox(event)))
    .onEnd((event, isReleased) => {
      const { index, box } = getDraggedBox(event);
      if (isReleased) onSaveBox(index, box);
      else setDraggedBox(null);
    });

  // An overlay receives new props one render late, so the dragged box stays until they arrive.
  const [previousBoxes, setPreviousBoxes] = useState(boxes);
  if (boxes !== previousBoxes) {
    setPreviousBoxes(boxes);
    setDraggedBox(null);
  }
  const visibleBoxes = [...boxes];
  if (draggedBox) visibleBoxes[draggedBox.index] = draggedBox.box;

  return (
    <GestureDetector gesture={panGesture}>
      <View
        onLayout={({ nativeEvent: { layout } }) =>
          setFrameSize({ width: layout.width, height: layout.height })
        }
        style={styles.frame}
      >
        <View testID="occlusion-image" style={{ width, height }}>
          <StoredImage
            fileName={fileName}
            contentFit="fill"
            missingLabel={t('cards.image.missing')}
            onLoad={recordImageSize}
            style={styles.image}
          />
          {visibleBoxes.map((box, index) => (
            <EditableBox
              key={index}
              box={box}
              boxNumber={index + 1}
              isSelected={index === (draggedBox?.index ?? selectedIndex)}
              onPress={() => onSelect(index)}
            />
          ))}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  image: { ...StyleSheet.absoluteFill, borderRadius: spacing.sm, pointerEvents: 'none' },
});
