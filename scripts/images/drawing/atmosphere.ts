import { addLight, createGradient, type GradientStop, mixColors, parseColor } from './color';
import { getFalloff, getSmoothstep } from './interpolation';
import type { Layer, Point } from './layer';
import { createFractalNoise } from './noise';

type GlowOptions = { center: Point; radii: Point; color: string; intensity: number };
type BandOptions = {
  seed: number;
  centerY: number;
  radiusY: number;
  color: string;
  opacity: number;
};
type CloudOptions = BandOptions & { litColor: string; lightSource: Point };

/** A Gaussian falloff is below one 8-bit level beyond this multiple of its radius. */
const CUTOFF_RADII = 2.5;

/** Fills the scene with a vertical gradient. The positions of `stops` are y coordinates. */
export function createSkyLayer(stops: readonly GradientStop[]): Layer {
  const gradient = createGradient(stops);
  return (_backdrop, _x, y) => gradient(y);
}

export function createGlowLayer({ center, radii, color, intensity }: GlowOptions): Layer {
  const [centerX, centerY] = center;
  const [radiusX, radiusY] = radii;
  const light = parseColor(color);
  return (backdrop, x, y) => {
    if (Math.abs(y - centerY) > radiusY * CUTOFF_RADII) return backdrop;
    const falloff = getFalloff(x - centerX, radiusX) * getFalloff(y - centerY, radiusY);
    return addLight(backdrop, light, intensity * falloff);
  };
}

/** Creates a horizontal band of mist with uneven height and density. */
export function createMistLayer({ seed, centerY, radiusY, color, opacity }: BandOptions): Layer {
  const noise = createFractalNoise(seed, 4);
  const mistColor = parseColor(color);
  return (backdrop, x, y) => {
    if (Math.abs(y - centerY) > radiusY * CUTOFF_RADII) return backdrop;
    const density = getSmoothstep(-1.1, 1, noise(x / 480, y / (radiusY * 1.5)));
    return mixColors(backdrop, mistColor, opacity * density * getFalloff(y - centerY, radiusY));
  };
}

/** Creates a band of stratus clouds whose edges are lit on the side that faces `lightSource`. */
export function createCloudLayer(options: CloudOptions): Layer {
  const { seed, centerY, radiusY, opacity } = options;
  const [lightX, lightY] = options.lightSource;
  const noise = createFractalNoise(seed, 6);
  const shadowColor = parseColor(options.color);
  const litColor = parseColor(options.litColor);

  function getDensity(x: number, y: number): number {
    return noise(x / 430, (y + x * 0.05) / 62) + getFalloff(y - centerY, radiusY) - 1;
  }

  return (backdrop, x, y) => {
    if (Math.abs(y - centerY) > radiusY * CUTOFF_RADII) return backdrop;
    const density = getDensity(x, y);
    const densityTowardLight = getDensity(x, y + 7 * Math.tanh((lightY - y) / 40));
    const exposure = getSmoothstep(-0.3, 0.35, density - densityTowardLight);
    const proximity = getFalloff(Math.hypot(x - lightX, y - lightY), 520);
    const cloudColor = mixColors(shadowColor, litColor, exposure * proximity);
    return mixColors(backdrop, cloudColor, opacity * getSmoothstep(-0.1, 0.45, density));
  };
}
