import { createRandom, sampleUniform } from '../../seeded-random';
import { createGlowLayer, createMistLayer, createSkyLayer } from '../drawing/atmosphere';
import { mixColors, parseColor } from '../drawing/color';
import { buildConifer } from '../drawing/conifer';
import { buildFern } from '../drawing/fern';
import { getFalloff, getSmoothstep } from '../drawing/interpolation';
import { type Layer, SCENE_WIDTH } from '../drawing/layer';
import { createSilhouetteLayer } from '../drawing/mask';
import { createFractalNoise } from '../drawing/noise';
import { createPointLightLayer, type PointLight } from '../drawing/point-lights';
import { buildRidge } from '../drawing/ridge';

type TreeRow = {
  seed: number;
  groundY: number;
  treeHeight: number;
  crownRatio: number;
  trunkPositions: readonly number[];
  color: string;
};

const LIGHT_SOURCE = { x: 900, y: 60 };
const FERNS_PER_ROW = 11;
const FIREFLY_COUNT = 56;

function createTreeRowLayer(row: TreeRow): Promise<Layer> {
  const { seed, groundY, treeHeight, crownRatio } = row;
  const random = createRandom(seed);
  const ground = buildRidge({ seed, crestY: groundY, amplitude: 22, slope: 0, treeHeight: 0 });
  const trees = row.trunkPositions.flatMap((x) => {
    const height = treeHeight * sampleUniform(random, 0.85, 1.1);
    const crownRadius = 40 + height * 0.11;
    return buildConifer(random, { base: [x, groundY + 10], height, crownRadius, crownRatio });
  });
  const ferns = Array.from({ length: FERNS_PER_ROW }, (_, index) => {
    const x = (SCENE_WIDTH * (index + random())) / FERNS_PER_ROW;
    return buildFern(random, [x, groundY + 20], treeHeight * sampleUniform(random, 0.05, 0.11));
  }).flat();
  return createSilhouetteLayer(
    [...ground, ...trees, ...ferns],
    [
      [0, '#040B07'],
      [520, row.color],
    ],
  );
}

function createLightShaftLayer(seed: number, opacity: number): Layer {
  const noise = createFractalNoise(seed, 3);
  const light = parseColor('#76804E');
  return (backdrop, x, y) => {
    const angle = Math.atan2(LIGHT_SOURCE.x - x, y - LIGHT_SOURCE.y);
    const envelope =
      getFalloff(angle - 0.36, 0.42) * getSmoothstep(280, 620, y) * getSmoothstep(2050, 350, y);
    return mixColors(
      backdrop,
      light,
      opacity * envelope * getSmoothstep(-0.05, 0.5, noise(angle * 12, 0)),
    );
  };
}

function createFireflyLayer(): Layer {
  const random = createRandom(39);
  const lights = Array.from({ length: FIREFLY_COUNT }, (): PointLight[] => {
    const x = sampleUniform(random, 0, SCENE_WIDTH);
    const y = 2020 - 1560 * random() ** 1.4;
    const radius = 1.8 + 2.8 * random() ** 2;
    return [
      { x, y, radius, opacity: sampleUniform(random, 0.5, 1.2) },
      { x, y, radius: radius * 4.5, opacity: 0.15 },
    ];
  });
  return createPointLightLayer(lights.flat(), '#EEE878');
}

/** The interior of a misty conifer forest, with light shafts and fireflies. */
export async function createForestScene(): Promise<Layer[]> {
  return [
    createSkyLayer([
      [0, '#06120C'],
      [260, '#112619'],
      [540, '#2B4C36'],
      [900, '#2A4E3C'],
      [1400, '#254A3C'],
    ]),
    createGlowLayer({ center: [690, 560], radii: [330, 200], color: '#FFC880', intensity: 0.18 }),
    await createTreeRowLayer({
      seed: 31,
      groundY: 1380,
      treeHeight: 850,
      crownRatio: 0.7,
      trunkPositions: [30, 140, 230, 340, 430, 520, 600, 690, 770, 860, 960, 1060, 1150],
      color: '#224230',
    }),
    createMistLayer({ seed: 31, centerY: 1330, radiusY: 220, color: '#325A46', opacity: 0.9 }),
    await createTreeRowLayer({
      seed: 32,
      groundY: 1500,
      treeHeight: 1080,
      crownRatio: 0.6,
      trunkPositions: [70, 200, 370, 490, 820, 930, 1110],
      color: '#163226',
    }),
    createMistLayer({ seed: 32, centerY: 1490, radiusY: 170, color: '#294F3F', opacity: 0.9 }),
    createLightShaftLayer(36, 0.45),
    await createTreeRowLayer({
      seed: 33,
      groundY: 1670,
      treeHeight: 1550,
      crownRatio: 0.5,
      trunkPositions: [10, 310, 900, 1160],
      color: '#0E231B',
    }),
    createMistLayer({ seed: 33, centerY: 1720, radiusY: 140, color: '#204234', opacity: 0.9 }),
    await createTreeRowLayer({
      seed: 34,
      groundY: 1880,
      treeHeight: 2200,
      crownRatio: 0.36,
      trunkPositions: [200, 1000],
      color: '#091811',
    }),
    createMistLayer({ seed: 34, centerY: 1980, radiusY: 130, color: '#163026', opacity: 0.9 }),
    createLightShaftLayer(37, 0.25),
    await createTreeRowLayer({
      seed: 35,
      groundY: 2170,
      treeHeight: 3000,
      crownRatio: 0.32,
      trunkPositions: [40, 1150],
      color: '#030906',
    }),
    createFireflyLayer(),
  ];
}
