import type { Point } from './layer';

/** Returns the cubic B-spline basis function at `distance` knots from its center. */
function getBasisWeight(distance: number): number {
  return (Math.max(0, 2 - distance) ** 3 - 4 * Math.max(0, 1 - distance) ** 3) / 6;
}

/** Evaluates a uniform cubic B-spline of at least 4 `controlPoints` at `ratio` in [0, 1]. */
export function getSplinePoint(controlPoints: readonly Point[], ratio: number): Point {
  const knotPosition = 1 + ratio * (controlPoints.length - 3);
  let x = 0;
  let y = 0;
  for (const [index, [controlX, controlY]] of controlPoints.entries()) {
    const weight = getBasisWeight(Math.abs(knotPosition - index));
    x += controlX * weight;
    y += controlY * weight;
  }
  return [x, y];
}
