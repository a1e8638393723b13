import { buildConifer } from './conifer';
import { type Point, SCENE_HEIGHT, SCENE_WIDTH } from './layer';
import type { Polygon } from './mask';
import { createFractalNoise } from './noise';
import { createRandom, sampleUniform } from '../../seeded-random';

type RidgeOptions = {
  seed: number;
  /** The mean y coordinate of the crest. */
  crestY: number;
  amplitude: number;
  /** The mean change in y per pixel of x. */
  slope: number;
  /** The maximum height of the trees on the crest, or 0 for a bare ridge. */
  treeHeight: number;
};

/** Builds a full-width ridge that extends to the bottom of the scene. */
export function buildRidge({
  seed,
  crestY,
  amplitude,
  slope,
  treeHeight,
}: RidgeOptions): Polygon[] {
  const random = createRandom(seed);
  const noise = createFractalNoise(seed, 7);

  function getCrestPoint(x: number): Point {
    return [x, crestY + slope * (x - SCENE_WIDTH / 2) + amplitude * noise(x / 460, 0)];
  }

  const crest = Array.from({ length: SCENE_WIDTH + 1 }, (_, x) => getCrestPoint(x));
  const polygons: Polygon[] = [[...crest, [SCENE_WIDTH, SCENE_HEIGHT], [0, SCENE_HEIGHT]]];
  if (treeHeight === 0) return polygons;

  for (let x = 0; x < SCENE_WIDTH; x += treeHeight * sampleUniform(random, 0.08, 0.3)) {
    const height = treeHeight * sampleUniform(random, 0.45, 1);
    const tree = { base: getCrestPoint(x), height, crownRadius: height * 0.23, crownRatio: 0.92 };
    polygons.push(...buildConifer(random, tree));
  }
  return polygons;
}
