import { BLACK, type Color } from './color';

export const SCENE_WIDTH = 1170;
export const SCENE_HEIGHT = 2340;

/** A position in scene pixels, measured from the top left corner. */
export type Point = readonly [x: number, y: number];

/** A scalar value at each position, such as a noise value or the coverage of a mask. */
export type Field = (x: number, y: number) => number;

/** A pixel shader: returns the color at (`x`, `y`), given the color of the layers behind it. */
export type Layer = (backdrop: Color, x: number, y: number) => Color;

/** Composites `layers`, ordered back to front, at one position. */
export function sampleLayers(layers: readonly Layer[], x: number, y: number): Color {
  let color = BLACK;
  for (const layer of layers) color = layer(color, x, y);
  return color;
}
