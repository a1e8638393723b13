import { createGradient, type GradientStop, mixColors, parseColor } from './color';
import { clampToUnit, getSmoothstep } from './interpolation';
import { type Field, type Layer, SCENE_WIDTH } from './layer';
import { createRidgedNoise } from './noise';
import { createRaster } from './raster';

type Peak = { x: number; depth: number; elevation: number };

type MassifOptions = {
  seed: number;
  baseY: number;
  peaks: readonly Peak[];
  /** Maps the surface brightness in [0, 1] to a color. */
  surfaceStops: readonly GradientStop[];
  hazeColor: string;
  hazeHeight: number;
};

const MAX_DEPTH = 520;
const PEAK_SLOPE = 0.78;
/** The upward shift on screen per unit of depth, which sets the pitch of the camera. */
const DEPTH_SHEAR = 0.12;

/** Creates a height map over (x, depth): one cone per peak, eroded by ridged noise. */
function createHeightMap(seed: number, peaks: readonly Peak[]): Field {
  const noise = createRidgedNoise(seed, 6);
  return (x, depth) => {
    let elevation = 0;
    for (const peak of peaks) {
      const distance = Math.sqrt((x - peak.x) ** 2 + (depth - peak.depth) ** 2);
      elevation = Math.max(elevation, peak.elevation - distance * PEAK_SLOPE);
    }
    return elevation + 36 * noise(x / 190, depth / 250);
  };
}

/** Returns the brightness in [0, 1] under light from the right. Steep faces are bare, dark rock. */
function getBrightness(heightMap: Field, x: number, depth: number): number {
  const slopeX = (heightMap(x + 1, depth) - heightMap(x - 1, depth)) / 2;
  const slopeDepth = (heightMap(x, depth + 1) - heightMap(x, depth - 1)) / 2;
  const normalLength = Math.hypot(slopeX, slopeDepth, 1);
  const diffuse = (0.2 - 0.95 * slopeX) / normalLength;
  const albedo = 1 - 0.55 * getSmoothstep(0.85, 1.35, slopeDepth);
  return albedo * clampToUnit(0.42 + 0.62 * diffuse);
}

/** Renders shaded peaks by marching each pixel column through a height map, front to back. */
export function createMassifLayer(options: MassifOptions): Layer {
  const { baseY, hazeHeight } = options;
  const heightMap = createHeightMap(options.seed, options.peaks);
  const coverageRaster = createRaster();
  const brightnessRaster = createRaster();
  for (let x = 0; x < SCENE_WIDTH; x++) {
    let horizonY = baseY;
    for (let depth = 0; depth < MAX_DEPTH; depth++) {
      const surfaceY = baseY - depth * DEPTH_SHEAR - heightMap(x, depth);
      if (surfaceY >= horizonY) continue;
      const brightness = getBrightness(heightMap, x, depth);
      for (let y = Math.floor(surfaceY); y < horizonY; y++) {
        const coverage = Math.min(y + 1, horizonY) - Math.max(y, surfaceY);
        coverageRaster.addValue(x, y, coverage);
        brightnessRaster.addValue(x, y, coverage * brightness);
      }
      horizonY = surfaceY;
    }
  }

  const gradient = createGradient(options.surfaceStops);
  const hazeColor = parseColor(options.hazeColor);
  return (backdrop, x, y) => {
    if (y >= baseY) return hazeColor;
    const coverage = coverageRaster.getValue(x, y);
    if (coverage === 0) return backdrop;
    const surfaceColor = gradient(brightnessRaster.getValue(x, y) / coverage);
    const hazeOpacity = getSmoothstep(baseY - hazeHeight, baseY, y);
    return mixColors(backdrop, mixColors(surfaceColor, hazeColor, hazeOpacity), coverage);
  };
}
