import { mixColors, parseColor } from './color';
import { getFalloff, getSmoothstep } from './interpolation';
import { type Layer, SCENE_WIDTH } from './layer';
import { createRaster } from './raster';
import { createRandom, sampleUniform } from '../../seeded-random';

export type PointLight = { x: number; y: number; radius: number; opacity: number };
type StarOptions = { seed: number; starCount: number; maxY: number };

/** Draws each of `lights` as a Gaussian spot. */
export function createPointLightLayer(lights: readonly PointLight[], hexColor: string): Layer {
  const raster = createRaster();
  for (const light of lights) {
    const extent = light.radius * 2.5;
    for (let y = Math.floor(light.y - extent); y <= light.y + extent; y++) {
      for (let x = Math.floor(light.x - extent); x <= light.x + extent; x++) {
        const distance = Math.hypot(x - light.x, y - light.y);
        raster.addValue(x, y, light.opacity * getFalloff(distance, light.radius));
      }
    }
  }
  const color = parseColor(hexColor);
  return (backdrop, x, y) => mixColors(backdrop, color, raster.getValue(x, y));
}

/** Scatters mostly faint stars that fade out toward `maxY` and under the status bar. */
export function createStarLayer({ seed, starCount, maxY }: StarOptions): Layer {
  const random = createRandom(seed);
  const stars = Array.from({ length: starCount }, (): PointLight => {
    const x = sampleUniform(random, 0, SCENE_WIDTH);
    const y = sampleUniform(random, 0, maxY);
    const brightness = random() ** 5;
    const visibility = getSmoothstep(maxY, maxY * 0.55, y) * getSmoothstep(-150, 280, y);
    return { x, y, radius: 1.1 + 1.3 * brightness, opacity: (0.2 + 0.6 * brightness) * visibility };
  });
  return createPointLightLayer(stars, '#E4ECFF');
}
