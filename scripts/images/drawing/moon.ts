import { addLight, mixColors, parseColor } from './color';
import { getSmoothstep } from './interpolation';
import type { Layer, Point } from './layer';
import { createFractalNoise } from './noise';

/** Draws a full moon behind haze, dim enough that text over it keeps a contrast of 4.5:1. */
export function createMoonLayer([centerX, centerY]: Point, radius: number): Layer {
  const noise = createFractalNoise(5, 4);
  const highlandColor = parseColor('#7C8698');
  const mariaColor = parseColor('#66748C');
  const haloColor = parseColor('#B4CCE8');
  return (backdrop, x, y) => {
    const distance = Math.hypot(x - centerX, y - centerY);
    const halo = addLight(
      backdrop,
      haloColor,
      0.06 * Math.exp((radius - distance) / (radius * 1.6)),
    );
    if (distance > radius + 1) return halo;
    const mariaOpacity = getSmoothstep(-0.2, 0.6, noise((1.3 * x) / radius, (1.3 * y) / radius));
    const surfaceColor = mixColors(highlandColor, mariaColor, mariaOpacity);
    return mixColors(halo, surfaceColor, getSmoothstep(radius + 1, radius - 1, distance));
  };
}
