import type { OcclusionBox } from '@/lib/cards/card-content';
import { clampNumber } from '@/lib/number/clamp-number';
import { removeFloatError } from '@/lib/number/remove-float-error';

export type Bounds = Omit<OcclusionBox, 'variant'>;

/** Returns the bounding box of `points`, which lists coordinates as "x,y x,y". */
export function getPolygonBounds(points: string): Bounds {
  const coordinates = points
    .trim()
    .split(/[\s,]+/)
    .map(Number);
  const xValues = coordinates.filter((_value, index) => index % 2 === 0);
  const yValues = coordinates.filter((_value, index) => index % 2 === 1);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

/** Returns the part of the fractional `bounds` that lies on the image, or `null` if none does. */
export function clipBounds(bounds: Bounds): Bounds | null {
  const x = clampNumber(bounds.x, 0, 1);
  const y = clampNumber(bounds.y, 0, 1);
  const width = removeFloatError(clampNumber(bounds.x + bounds.width, 0, 1) - x);
  const height = removeFloatError(clampNumber(bounds.y + bounds.height, 0, 1) - y);
  return width > 0 && height > 0 ? { x, y, width, height } : null;
}
