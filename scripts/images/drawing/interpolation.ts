export function clampToUnit(value: number): number {
  return Math.min(1, Math.max(0, value));
}

export function interpolateLinear(start: number, end: number, ratio: number): number {
  return start + (end - start) * ratio;
}

/** Returns 0 at `start` and 1 at `end`, eased in between. `start` may exceed `end`. */
export function getSmoothstep(start: number, end: number, value: number): number {
  const ratio = clampToUnit((value - start) / (end - start));
  return ratio * ratio * (3 - 2 * ratio);
}

/** Returns a Gaussian weight: 1 at `distance` 0 and 1/e at `radius`. */
export function getFalloff(distance: number, radius: number): number {
  return Math.exp(-(distance * distance) / (radius * radius));
}
