import { buildEllipse, type Drawing, type Shape } from '@/components/timers/artwork/shapes';

/** Each bird faces right in a square of this size, with its feet at `FEET_Y`. */
export const BIRD_VIEW_BOX_SIZE = 100;
export const FEET_Y = 82;

export function buildEye(x: number, y: number, ringColor: string): Drawing {
  return {
    eyeRing: { path: buildEllipse(x, y, 2.7), color: ringColor },
    pupil: { path: buildEllipse(x + 0.1, y, 2.15), color: '#0B0F1A' },
    eyeHighlight: { path: buildEllipse(x + 0.8, y - 0.8, 0.75), color: '#FFFFFF' },
  };
}

export function buildLegs(color: string): Shape {
  return {
    path: 'M48 72L50 81.5M46.5 83Q50 80 53.5 83.5M56 71L58.5 81.5M55.5 83Q59 80 62.5 83.5',
    color,
    strokeWidth: 1.7,
  };
}
