import { addLight, parseColor } from './color';
import { getFalloff } from './interpolation';
import type { Layer, Point } from './layer';
import { createSilhouetteLayer, type Polygon } from './mask';
import { createPointLightLayer } from './point-lights';

const LAMP_HEIGHT = 79;
const LAMP_COLOR = '#FFDF9E';

/** The right half of the tower, from the ground to the roof, relative to the center of its base. */
const TOWER_PROFILE: Polygon = [
  [14, 14],
  [8, -66],
  [13, -68],
  [13, -72],
  [7, -72],
  [7, -86],
  [10, -86],
  [1, -96],
  [0, -104],
];
const HOUSE_OUTLINE: Polygon = [
  [0, 14],
  [0, -24],
  [-30, -24],
  [-30, -31],
  [-35, -31],
  [-35, -24],
  [-42, -24],
  [-52, -12],
  [-48, -12],
  [-48, 14],
];

function createBeamLayer([lampX, lampY]: Point): Layer {
  const light = parseColor(LAMP_COLOR);
  return (backdrop, x, y) => {
    const distance = Math.abs(x - lampX);
    const falloff = getFalloff(y - lampY + (x - lampX) * 0.03, 3 + distance * 0.075);
    return addLight(backdrop, light, 0.32 * falloff * Math.exp(-distance / 190));
  };
}

export async function createLighthouseLayers(
  [baseX, baseY]: Point,
  hexColor: string,
): Promise<Layer[]> {
  const leftProfile = TOWER_PROFILE.map(([x, y]): Point => [-x, y]).reverse();
  const polygons = [[...TOWER_PROFILE, ...leftProfile], HOUSE_OUTLINE].map((polygon) =>
    polygon.map(([x, y]): Point => [baseX + x, baseY + y]),
  );
  const lampY = baseY - LAMP_HEIGHT;
  const lamp = { x: baseX, y: lampY, radius: 5, opacity: 1.4 };
  return [
    createBeamLayer([baseX, lampY]),
    await createSilhouetteLayer(polygons, [[baseY, hexColor]]),
    createPointLightLayer([lamp, { ...lamp, radius: 22, opacity: 0.2 }], LAMP_COLOR),
  ];
}
