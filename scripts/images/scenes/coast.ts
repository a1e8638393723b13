import {
  createCloudLayer,
  createGlowLayer,
  createMistLayer,
  createSkyLayer,
} from '../drawing/atmosphere';
import type { Layer } from '../drawing/layer';
import { createLighthouseLayers } from '../drawing/lighthouse';
import type { Polygon } from '../drawing/mask';
import { createMoonLayer } from '../drawing/moon';
import { createStarLayer } from '../drawing/point-lights';
import { createRockLayer } from '../drawing/rock';
import { createSeaLayer, createShoreLayer } from '../drawing/sea';

const HORIZON_Y = 690;
const MOON_X = 850;
const MOON_Y = 462;

const HEADLAND: Polygon = [
  [0, 566],
  [110, 574],
  [200, 592],
  [310, 596],
  [346, 612],
  [362, 670],
  [392, 700],
  [404, 735],
  [440, 756],
  [0, 756],
];
const FAR_STACKS: Polygon = [
  [462, 752],
  [478, 720],
  [484, 648],
  [508, 634],
  [524, 660],
  [534, 726],
  [556, 750],
  [572, 736],
  [580, 682],
  [596, 678],
  [608, 734],
  [626, 752],
];
const LEFT_STACKS: Polygon = [
  [40, 1450],
  [100, 1380],
  [122, 1220],
  [150, 1170],
  [160, 1040],
  [215, 1005],
  [262, 1035],
  [276, 1180],
  [304, 1240],
  [318, 1390],
  [352, 1410],
  [372, 1290],
  [410, 1262],
  [436, 1320],
  [450, 1410],
  [500, 1450],
];
const RIGHT_STACK: Polygon = [
  [965, 1170],
  [1002, 1130],
  [1016, 1010],
  [1044, 962],
  [1082, 976],
  [1098, 1070],
  [1122, 1100],
  [1160, 1170],
];

/** A moonlit sea with a lighthouse on a headland, sea stacks and surf. */
export async function createCoastScene(): Promise<Layer[]> {
  return [
    createSkyLayer([
      [0, '#040918'],
      [250, '#08142F'],
      [450, '#10264C'],
      [600, '#1D3B66'],
      [HORIZON_Y, '#31517B'],
    ]),
    createGlowLayer({
      center: [MOON_X, 560],
      radii: [380, 200],
      color: '#A8C4E4',
      intensity: 0.09,
    }),
    createStarLayer({ seed: 41, starCount: 380, maxY: 640 }),
    createMoonLayer([MOON_X, MOON_Y], 42),
    createCloudLayer({
      seed: 48,
      centerY: 520,
      radiusY: 210,
      color: '#152A4E',
      litColor: '#6580A4',
      lightSource: [MOON_X, MOON_Y],
      opacity: 0.85,
    }),
    createSeaLayer(HORIZON_Y, MOON_X),
    createMistLayer({ seed: 43, centerY: HORIZON_Y, radiusY: 14, color: '#3A5A84', opacity: 0.6 }),
    createShoreLayer(1900, MOON_X),
    ...(await createLighthouseLayers([280, 594], '#0B1730')),
    await createRockLayer({
      seed: 44,
      outline: HEADLAND,
      roughness: 8,
      color: '#0A162E',
      lightX: MOON_X,
    }),
    await createRockLayer({
      seed: 45,
      outline: FAR_STACKS,
      roughness: 5,
      color: '#0C1A35',
      lightX: MOON_X,
    }),
    await createRockLayer({
      seed: 46,
      outline: RIGHT_STACK,
      roughness: 10,
      color: '#071126',
      lightX: MOON_X,
    }),
    await createRockLayer({
      seed: 47,
      outline: LEFT_STACKS,
      roughness: 15,
      color: '#040B1A',
      lightX: MOON_X,
    }),
  ];
}
