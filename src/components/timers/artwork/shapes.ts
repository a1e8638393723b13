/** An SVG path that is filled with `color`, or stroked with it when it has a `strokeWidth`. */
export type Shape = { path: string; color: string; opacity?: number; strokeWidth?: number };

/** Named shapes in painting order. */
export type Drawing = Record<string, Shape>;

export function buildEllipse(
  x: number,
  y: number,
  radiusX: number,
  radiusY: number = radiusX,
): string {
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0Z`;
}

/** Returns one path that holds `buildPath(x, y, size)` for each of `placements`. */
export function repeatPath(
  buildPath: (x: number, y: number, size: number) => string,
  placements: [x: number, y: number, size: number][],
): string {
  return placements.map((placement) => buildPath(...placement)).join('');
}
