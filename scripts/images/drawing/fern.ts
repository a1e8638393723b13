import { interpolateLinear } from './interpolation';
import type { Point } from './layer';
import type { Polygon } from './mask';
import { type Random, sampleUniform } from '../../seeded-random';

const FROND_COUNT = 7;
const LEAFLET_PAIR_COUNT = 22;

/** Moves a point by `distance` at `angle` radians clockwise from straight up. */
function movePoint([x, y]: Point, angle: number, distance: number): Point {
  return [x + Math.sin(angle) * distance, y - Math.cos(angle) * distance];
}

function buildFrond(base: Point, baseAngle: number, length: number): Polygon[] {
  const segmentLength = length / LEAFLET_PAIR_COUNT;
  const leafletPairs: Polygon[] = [];
  let stemPoint = base;
  for (let index = 0; index < LEAFLET_PAIR_COUNT; index++) {
    const ratio = index / LEAFLET_PAIR_COUNT;
    const angle = baseAngle + Math.sign(baseAngle) * 1.2 * ratio ** 2;
    const leafletLength = length * 0.15 * Math.sin(Math.PI * ratio ** 0.75);
    leafletPairs.push([
      stemPoint,
      movePoint(stemPoint, angle - 1.15, leafletLength),
      movePoint(stemPoint, angle, segmentLength * 1.3),
      movePoint(stemPoint, angle + 1.15, leafletLength),
    ]);
    stemPoint = movePoint(stemPoint, angle, segmentLength);
  }
  return leafletPairs;
}

/** Builds a fan of arching fronds, each at most `frondLength` long. */
export function buildFern(random: Random, base: Point, frondLength: number): Polygon[] {
  return Array.from({ length: FROND_COUNT }, (_, index) => {
    const angle = interpolateLinear(-1, 1, (index + random()) / FROND_COUNT);
    return buildFrond(base, angle, frondLength * sampleUniform(random, 0.7, 1));
  }).flat();
}
