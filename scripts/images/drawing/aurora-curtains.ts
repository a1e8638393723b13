import { mixColors, parseColor } from './color';
import { getFalloff, getSmoothstep, interpolateLinear } from './interpolation';
import type { Layer, Point } from './layer';
import { createFractalNoise } from './noise';
import { blurHorizontally, createRaster, type Raster } from './raster';
import { getSplinePoint } from './spline';

export type Curtain = {
  seed: number;
  /** The spline of the lower edge, from near to far. The curtain folds where x reverses. */
  controlPoints: readonly Point[];
  rayHeight: number;
  intensity: number;
};

type Ray = { x: number; y: number; height: number; weight: number };

/** Returns the emission at `altitude`, in ray heights above the lower edge of a curtain. */
type EmissionProfile = (altitude: number) => number;

const RAY_COUNT = 5000;
/** The apparent size at the far end of a curtain, relative to its near end. */
const FAR_END_SCALE = 0.48;
/** The vanishing point of the rays. */
const ZENITH = { x: 700, y: -2600 };

function getCoreEmission(altitude: number): number {
  return getSmoothstep(-0.06, 0.13, altitude) * Math.exp(-altitude * 2.7);
}

function getFringeEmission(altitude: number): number {
  return 0.34 * getFalloff(altitude - 1, 0.58);
}

function getGlowEmission(altitude: number): number {
  return 0.24 * getFalloff(altitude - 0.25, 0.55);
}

function buildRays({ seed, controlPoints, rayHeight, intensity }: Curtain): Ray[] {
  const noise = createFractalNoise(seed, 3);
  return Array.from({ length: RAY_COUNT }, (_, index) => {
    const ratio = index / RAY_COUNT;
    const [x, y] = getSplinePoint(controlPoints, ratio);
    const [nextX, nextY] = getSplinePoint(controlPoints, (index + 1) / RAY_COUNT);
    // Weighting by spacing keeps folds, where many rays share a column, from saturating.
    const spacing = Math.hypot(nextX - x, (nextY - y) * 0.2);
    const scale = interpolateLinear(1, FAR_END_SCALE, getSmoothstep(0.22, 0.7, ratio));
    const taper = getSmoothstep(1, 0.85, ratio);
    const modulation = Math.exp(0.36 * noise(ratio * 95, 9) + 0.5 * noise(ratio * 12, 20));
    return {
      x,
      y: y + 7 * scale * noise(ratio * 22, 30),
      height: rayHeight * scale * (1 + 0.3 * noise(ratio * 46, 0)),
      weight: intensity * spacing * scale ** 1.7 * taper * modulation,
    };
  });
}

function rasterizeRays(rays: readonly Ray[], getEmission: EmissionProfile): Raster {
  const raster = createRaster();
  for (const ray of rays) {
    for (let y = Math.floor(ray.y - ray.height * 2.6); y < ray.y + ray.height * 1.1; y++) {
      const x = interpolateLinear(ray.x, ZENITH.x, (ray.y - y) / (ray.y - ZENITH.y));
      const emission = ray.weight * getEmission((ray.y - y) / ray.height);
      const subpixelX = x - Math.floor(x);
      raster.addValue(x, y, emission * (1 - subpixelX));
      raster.addValue(x + 1, y, emission * subpixelX);
    }
  }
  return raster;
}

/** Opacity approaches 1 as emission grows, so `hexColor` bounds the luminance of the layer. */
function createEmissionLayer(raster: Raster, blurRadius: number, hexColor: string): Layer {
  const emission = blurHorizontally(blurHorizontally(raster, blurRadius), blurRadius);
  const color = parseColor(hexColor);
  return (backdrop, x, y) => mixColors(backdrop, color, 1 - Math.exp(-emission.getValue(x, y)));
}

export function createCurtainLayers(curtains: readonly Curtain[]): Layer[] {
  const rays = curtains.flatMap(buildRays);
  return [
    createEmissionLayer(rasterizeRays(rays, getFringeEmission), 6, '#532A94'),
    createEmissionLayer(rasterizeRays(rays, getGlowEmission), 70, '#086078'),
    createEmissionLayer(rasterizeRays(rays, getCoreEmission), 2, '#12946E'),
  ];
}
