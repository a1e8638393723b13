import { addLight, type Color, createGradient, mixColors, parseColor } from './color';
import { getFalloff, getSmoothstep } from './interpolation';
import { type Layer, SCENE_HEIGHT, SCENE_WIDTH } from './layer';
import { createFractalNoise, createRidgedNoise } from './noise';

/** Draws waves in perspective below `horizonY`, with specular highlights around `moonX`. */
export function createSeaLayer(horizonY: number, moonX: number): Layer {
  const swellNoise = createFractalNoise(51, 3);
  const rippleNoise = createFractalNoise(52, 3);
  const gradient = createGradient([
    [horizonY, '#1F3F68'],
    [horizonY + 120, '#14305A'],
    [horizonY + 600, '#0C2446'],
    [SCENE_HEIGHT, '#07192E'],
  ]);
  const skyColor = parseColor('#6C9CD4');
  const specularColor = parseColor('#94A2B6');
  return (backdrop, x, y) => {
    const offsetY = y - horizonY;
    if (offsetY < 0) return backdrop;
    const perspectiveScale = offsetY + 130;
    const planeX = (x - SCENE_WIDTH / 2) / perspectiveScale;
    const planeY = Math.log(perspectiveScale);
    const swell = swellNoise(planeX * 2.4, planeY * 17 + planeX);
    const ripple = rippleNoise(planeX * 17, planeY * 80 + swell * 1.5);
    const alignment = getFalloff(x - moonX + swell * offsetY * 0.08, 60 + offsetY * 0.17);
    const attenuation = Math.exp(-offsetY / 800);
    const reflectance = 0.05 * swell + 0.04 * ripple + 0.15 * alignment;
    const water = addLight(gradient(y), skyColor, reflectance * (0.5 + 0.5 * attenuation));
    const threshold = 1.15 - 1.05 * alignment;
    const specular = getSmoothstep(threshold, threshold + 0.5, ripple + 0.35 * swell);
    return mixColors(water, specularColor, 0.68 * specular * attenuation * Math.sqrt(alignment));
  };
}

/** Draws a diagonal shoreline through `shoreY`: lines of foam above it and wet sand below it. */
export function createShoreLayer(shoreY: number, moonX: number): Layer {
  const edgeNoise = createFractalNoise(53, 5);
  const foamNoise = createRidgedNoise(54, 4);
  const foamColor = parseColor('#587CA2');
  const sandColor = parseColor('#050B18');
  const waveOffsets = [0, -130, -270];

  function getSandColor(x: number, distanceFromWater: number): Color {
    const wetness = getSmoothstep(300, -40, distanceFromWater);
    return mixColors(sandColor, foamColor, wetness * (0.05 + 0.14 * getFalloff(x - moonX, 190)));
  }

  return (backdrop, x, y) => {
    if (y < shoreY - 700) return backdrop;
    const illumination = 0.4 + 0.6 * getFalloff(x - moonX, 420);
    let color = backdrop;
    for (const offsetY of waveOffsets) {
      const edgeY =
        shoreY +
        offsetY -
        0.16 * (x - SCENE_WIDTH / 2) +
        42 * edgeNoise(x / 380, offsetY + y / 260);
      const distance = edgeY - y;
      if (offsetY === 0)
        color = mixColors(color, getSandColor(x, -distance), getSmoothstep(12, -12, distance));
      if (distance < -3 || distance > 260) continue;
      const texture = getSmoothstep(-0.1, 0.8, foamNoise(x / 90, distance / 24));
      const density = 0.6 * Math.exp(-distance / 9) + 0.75 * texture * Math.exp(-distance / 48);
      color = mixColors(
        color,
        foamColor,
        0.7 * density * illumination * getSmoothstep(-3, 2, distance),
      );
    }
    return color;
  };
}
