import { addLight, mixColors, parseColor } from './color';
import { getSmoothstep } from './interpolation';
import type { Layer, Point } from './layer';
import { createFractalNoise } from './noise';

/** Draws a full moon with maria and a halo. */
export function createMoonLayer([centerX, centerY]: Point, radius: number): Layer {
  const noise = createFractalNoise(5, 4);
  const highlandColor = parseColor('#F4F0E0');
  const mariaColor = parseColor('#D2D4D2');
  const haloColor = parseColor('#B4CCE8');
  return (backdrop, x, y) => {
    const distance = Math.hypot(x - centerX, y - centerY);
    const halo = addLight(
      backdrop,
      haloColor,
      0.26 * Math.exp((radius - distance) / (radius * 1.6)),
    );
    if (distance > radius + 1) return halo;
    const mariaOpacity = getSmoothstep(-0.2, 0.6, noise((1.3 * x) / radius, (1.3 * y) / radius));
    const surfaceColor = mixColors(highlandColor, mariaColor, mariaOpacity);
    return mixColors(halo, surfaceColor, getSmoothstep(radius + 1, radius - 1, distance));
  };
}
