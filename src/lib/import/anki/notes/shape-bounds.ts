import type { OcclusionBox } from '@/lib/cards/card-content';
import type { ImageSize } from '@/lib/media/image-size';
import { clampNumber } from '@/lib/number/clamp-number';
import { removeFloatError } from '@/lib/number/remove-float-error';

export type Bounds = Omit<OcclusionBox, 'variant'>;

/** A shape in fractions may overhang its image, but not by this much. */
const MAX_FRACTION = 2;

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

export function hasArea({ x, y, width, height }: Bounds): boolean {
  return [x, y, width, height].every(Number.isFinite) && width > 0 && height > 0;
}

/** The first versions of Anki's image occlusion stored pixels instead of fractions. */
export function isInPixels({ width, height }: Bounds): boolean {
  return Math.max(width, height) > MAX_FRACTION;
}

/**
 * Returns the part of `box` that lies on an image of `size`, in fractions. A box that misses the
 * image covers all of it, so that its card still hides the answer.
 */
export function fitBoxToImage(box: OcclusionBox, size: ImageSize): OcclusionBox {
  const x = clampNumber(box.x / size.width, 0, 1);
  const y = clampNumber(box.y / size.height, 0, 1);
  const width = removeFloatError(clampNumber((box.x + box.width) / size.width, 0, 1) - x);
  const height = removeFloatError(clampNumber((box.y + box.height) / size.height, 0, 1) - y);
  const bounds = { x, y, width, height };
  return {
    variant: box.variant,
    ...(hasArea(bounds) ? bounds : { x: 0, y: 0, width: 1, height: 1 }),
  };
}
