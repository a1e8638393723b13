import type { OcclusionBox } from '@/lib/cards/card-content';
import { clampNumber } from '@/lib/number/clamp-number';

const MIN_BOX_EDGE = 0.01;
const DEFAULT_BOX_SIZE = { width: 0.3, height: 0.12 };

/** A position or a distance in fractions of the image's size. */
export type Point = { x: number; y: number };

/** A resize moves `corner` while the opposite `anchor` stays. Drawing a box is a resize too. */
type BoxDrag =
  | { kind: 'move'; box: OcclusionBox }
  | { kind: 'resize'; box: OcclusionBox; anchor: Point; corner: Point };

/** Enforces the minimum size, and shifts `box` into the image. */
function constrainBox(box: OcclusionBox): OcclusionBox {
  const width = clampNumber(box.width, MIN_BOX_EDGE, 1);
  const height = clampNumber(box.height, MIN_BOX_EDGE, 1);
  const x = clampNumber(box.x, 0, 1 - width);
  const y = clampNumber(box.y, 0, 1 - height);
  return { variant: box.variant, x, y, width, height };
}

/**
 * Returns a box near the `center` of what is visible at the zoom `scale`. Consecutive variants get
 * different positions.
 */
export function createBox(variant: number, center: Point, scale: number): OcclusionBox {
  const width = DEFAULT_BOX_SIZE.width / scale;
  const height = DEFAULT_BOX_SIZE.height / scale;
  const offset = (((variant - 1) % 4) * height) / 2;
  return constrainBox({
    variant,
    x: center.x - width / 2 + offset,
    y: center.y - height / 2 + offset,
    width,
    height,
  });
}

export function moveBox(box: OcclusionBox, distance: Point): OcclusionBox {
  return constrainBox({ ...box, x: box.x + distance.x, y: box.y + distance.y });
}

/** Moves the bottom right corner of `box`. */
export function resizeBox(box: OcclusionBox, distance: Point): OcclusionBox {
  return constrainBox({
    ...box,
    width: Math.min(box.width + distance.x, 1 - box.x),
    height: Math.min(box.height + distance.y, 1 - box.y),
  });
}

function containsPoint({ x, y, width, height }: OcclusionBox, point: Point): boolean {
  return point.x >= x && point.x <= x + width && point.y >= y && point.y <= y + height;
}

/** A handle extends `handleRadius` outward, but only a quarter of the box inward. */
function findCornerDrag(box: OcclusionBox, point: Point, handleRadius: Point): BoxDrag | null {
  const isRight = point.x > box.x + box.width / 2;
  const isBottom = point.y > box.y + box.height / 2;
  const corner = { x: box.x + (isRight ? box.width : 0), y: box.y + (isBottom ? box.height : 0) };
  const anchor = { x: box.x + (isRight ? 0 : box.width), y: box.y + (isBottom ? 0 : box.height) };
  const radius = containsPoint(box, point)
    ? { x: Math.min(handleRadius.x, box.width / 4), y: Math.min(handleRadius.y, box.height / 4) }
    : handleRadius;
  const isOnHandle =
    Math.abs(point.x - corner.x) <= radius.x && Math.abs(point.y - corner.y) <= radius.y;
  return isOnHandle ? { kind: 'resize', box, anchor, corner } : null;
}

type DragContext = {
  boxes: OcclusionBox[];
  selectedIndex: number;
  handleRadius: Point;
  newVariant: number;
};

/**
 * Decides what a drag from `point` does: resize the selected box, move the top box there or draw a
 * new one, whose `index` is `boxes.length`.
 */
export function startDrag(
  point: Point,
  { boxes, selectedIndex, handleRadius, newVariant }: DragContext,
): BoxDrag & { index: number } {
  const selectedBox = boxes[selectedIndex];
  const cornerDrag = selectedBox && findCornerDrag(selectedBox, point, handleRadius);
  if (cornerDrag) return { ...cornerDrag, index: selectedIndex };

  const index =
    selectedBox && containsPoint(selectedBox, point)
      ? selectedIndex
      : boxes.findLastIndex((box) => containsPoint(box, point));
  const touchedBox = boxes[index];
  if (touchedBox) return { kind: 'move', box: touchedBox, index };

  const origin = { x: clampNumber(point.x, 0, 1), y: clampNumber(point.y, 0, 1) };
  const box = { variant: newVariant, ...origin, width: 0, height: 0 };
  return { kind: 'resize', box, anchor: origin, corner: point, index: boxes.length };
}

/** Returns the dragged box after the finger has moved by `distance`. */
export function applyDrag(drag: BoxDrag, distance: Point): OcclusionBox {
  if (drag.kind === 'move') return moveBox(drag.box, distance);
  const { box, anchor, corner } = drag;
  const x = clampNumber(corner.x + distance.x, 0, 1);
  const y = clampNumber(corner.y + distance.y, 0, 1);
  return constrainBox({
    variant: box.variant,
    x: Math.min(x, anchor.x),
    y: Math.min(y, anchor.y),
    width: Math.abs(x - anchor.x),
    height: Math.abs(y - anchor.y),
  });
}
