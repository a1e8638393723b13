import { type Field, SCENE_HEIGHT, SCENE_WIDTH } from './layer';

export type Raster = {
  getValue: Field;
  /** Adds `value` to the pixel that contains (`x`, `y`). Ignores positions outside the scene. */
  addValue: (x: number, y: number, value: number) => void;
};

/** Returns the row-major index of the pixel at (`x`, `y`), with `x` clamped to the scene. */
export function getPixelIndex(x: number, y: number): number {
  return Math.floor(y) * SCENE_WIDTH + Math.min(SCENE_WIDTH - 1, Math.max(0, Math.floor(x)));
}

/** Creates a scene-sized accumulation buffer filled with 0. */
export function createRaster(): Raster {
  const values = new Float32Array(SCENE_WIDTH * SCENE_HEIGHT);
  return {
    getValue: (x, y) => values[getPixelIndex(x, y)] ?? 0,
    addValue: (x, y, value) => {
      if (x < 0 || x >= SCENE_WIDTH || y < 0 || y >= SCENE_HEIGHT) return;
      const index = getPixelIndex(x, y);
      values[index] = (values[index] ?? 0) + value;
    },
  };
}

/** Returns a copy of `source` with a box blur of `radius` pixels applied to each row. */
export function blurHorizontally(source: Raster, radius: number): Raster {
  const result = createRaster();
  for (let y = 0; y < SCENE_HEIGHT; y++) {
    let windowSum = 0;
    for (let x = -radius; x <= radius; x++) windowSum += source.getValue(x, y);
    for (let x = 0; x < SCENE_WIDTH; x++) {
      result.addValue(x, y, windowSum / (2 * radius + 1));
      windowSum += source.getValue(x + radius + 1, y) - source.getValue(x - radius, y);
    }
  }
  return result;
}
