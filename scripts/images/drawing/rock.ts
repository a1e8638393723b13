import { addLight, mixColors, parseColor } from './color';
import { getFalloff, getSmoothstep } from './interpolation';
import type { Layer } from './layer';
import { createMask, type Polygon } from './mask';
import { createFractalNoise } from './noise';

type RockOptions = {
  seed: number;
  /** The coarse outline. Its lowest vertex sets the waterline. */
  outline: Polygon;
  /** The amplitude, in pixels, of the noise that displaces `outline`. */
  roughness: number;
  color: string;
  /** The x coordinate of the light source. */
  lightX: number;
};

/** Draws a rock that stands in water, with rim light, a reflection and foam at the waterline. */
export async function createRockLayer(options: RockOptions): Promise<Layer> {
  const { outline, roughness, lightX } = options;
  const mask = await createMask([outline]);
  const noise = createFractalNoise(options.seed, 5);
  const waterlineY = Math.max(...outline.map(([, y]) => y)) - roughness;
  const height = waterlineY - Math.min(...outline.map(([, y]) => y)) + roughness;
  const featureSize = roughness * 5;
  const rockColor = parseColor(options.color);
  const lightColor = parseColor('#6F96C4');

  function getCoverage(x: number, y: number): number {
    const offsetX = roughness * noise(x / featureSize, y / featureSize);
    const offsetY = roughness * 0.6 * noise(x / featureSize + 40, y / featureSize);
    return (mask(x + offsetX, y + offsetY) + mask(x + offsetX + 0.5, y + offsetY + 0.5)) / 2;
  }

  function getIllumination(x: number, y: number): number {
    const strata = noise(x / (featureSize * 1.4), (y + x * 0.3) / (featureSize * 0.5));
    const rimWidth = Math.sign(lightX - x) * roughness * (2 + 2 * strata);
    const exposure = 2 - getCoverage(x + rimWidth, y - 4) - getCoverage(x + rimWidth / 4, y - 2);
    return 0.09 * exposure + 0.035 * getSmoothstep(0, 0.5, strata);
  }

  return (backdrop, x, y) => {
    const offsetY = y - waterlineY;
    if (Math.abs(offsetY) > height) return backdrop;
    let color = backdrop;
    if (offsetY > 0) {
      const ripple = noise(x / (featureSize * 1.5), y / (roughness * 0.7));
      const reflection = mask(x + ripple * roughness * 3.5, waterlineY - offsetY + roughness / 2);
      const foam = getFalloff(offsetY - roughness, roughness) * getSmoothstep(-0.3, 0.7, ripple);
      color = mixColors(color, rockColor, 0.75 * reflection * getSmoothstep(height, 0, offsetY));
      color = mixColors(color, lightColor, 0.5 * reflection * foam);
    }
    const coverage = getCoverage(x, y);
    if (coverage === 0) return color;
    return mixColors(color, addLight(rockColor, lightColor, getIllumination(x, y)), coverage);
  };
}
