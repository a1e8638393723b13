import {
  createCloudLayer,
  createGlowLayer,
  createMistLayer,
  createSkyLayer,
} from '../drawing/atmosphere';
import type { Layer } from '../drawing/layer';
import { createSilhouetteLayer } from '../drawing/mask';
import { createMassifLayer } from '../drawing/massif';
import { createStarLayer } from '../drawing/point-lights';
import { buildRidge } from '../drawing/ridge';

/** Ordered back to front. `mistColor` fills the valley behind each ridge. */
const RIDGES = [
  {
    seed: 21,
    crestY: 900,
    amplitude: 55,
    slope: -0.05,
    treeHeight: 0,
    color: '#482F5C',
    mistColor: '#74446A',
  },
  {
    seed: 22,
    crestY: 1030,
    amplitude: 80,
    slope: 0.1,
    treeHeight: 0,
    color: '#3A2853',
    mistColor: '#7C486C',
  },
  {
    seed: 23,
    crestY: 1210,
    amplitude: 95,
    slope: -0.15,
    treeHeight: 0,
    color: '#2C2148',
    mistColor: '#6A4068',
  },
  {
    seed: 24,
    crestY: 1440,
    amplitude: 100,
    slope: 0.2,
    treeHeight: 26,
    color: '#1F193A',
    mistColor: '#553862',
  },
  {
    seed: 25,
    crestY: 1730,
    amplitude: 100,
    slope: -0.22,
    treeHeight: 70,
    color: '#131129',
    mistColor: '#3F2E58',
  },
  {
    seed: 26,
    crestY: 2130,
    amplitude: 70,
    slope: 0.18,
    treeHeight: 270,
    color: '#070713',
    mistColor: '#272144',
  },
];

async function createRidgeLayers(): Promise<Layer[]> {
  const layers: Layer[] = [];
  for (const ridge of RIDGES) {
    const { seed, crestY, treeHeight, color, mistColor } = ridge;
    const centerY = crestY - treeHeight / 2;
    const radiusY = (crestY - 350) * 0.11;
    layers.push(
      createMistLayer({ seed, centerY, radiusY, color: mistColor, opacity: 1 }),
      await createSilhouetteLayer(buildRidge(ridge), [[crestY, color]]),
    );
  }
  return layers;
}

/** Peaks in alpenglow above ridges that recede into mist. */
export async function createMountainsScene(): Promise<Layer[]> {
  return [
    createSkyLayer([
      [0, '#0B0C24'],
      [180, '#141436'],
      [330, '#261D4A'],
      [440, '#43285A'],
      [540, '#6C3660'],
      [630, '#8F475A'],
      [720, '#A05A4C'],
    ]),
    createGlowLayer({ center: [1020, 720], radii: [420, 150], color: '#FFB020', intensity: 0.1 }),
    createStarLayer({ seed: 27, starCount: 260, maxY: 540 }),
    createCloudLayer({
      seed: 28,
      centerY: 540,
      radiusY: 150,
      color: '#4A2C58',
      litColor: '#C8665A',
      lightSource: [1000, 740],
      opacity: 0.8,
    }),
    createMassifLayer({
      seed: 29,
      baseY: 900,
      peaks: [
        { x: 40, depth: 340, elevation: 225 },
        { x: 290, depth: 380, elevation: 285 },
        { x: 560, depth: 460, elevation: 390 },
        { x: 800, depth: 340, elevation: 225 },
        { x: 1120, depth: 380, elevation: 150 },
      ],
      surfaceStops: [
        [0, '#221C48'],
        [0.42, '#3E3266'],
        [0.62, '#8A4868'],
        [1, '#C8705C'],
      ],
      hazeColor: '#553662',
      hazeHeight: 290,
    }),
    ...(await createRidgeLayers()),
  ];
}
