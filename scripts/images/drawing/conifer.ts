import type { Point } from './layer';
import type { Polygon } from './mask';
import { type Random, sampleUniform } from '../../seeded-random';

type ConiferOptions = {
  base: Point;
  height: number;
  /** The length of the lowest branches. */
  crownRadius: number;
  /** The fraction of `height`, measured from the top, that bears branches. */
  crownRatio: number;
};

/** Builds a drooping, serrated branch. A negative `spanX` extends it to the left. */
function buildBranch(random: Random, [originX, originY]: Point, spanX: number): Polygon {
  const length = Math.abs(spanX);
  const droop = sampleUniform(random, 0.55, 0.95);
  const segmentCount = Math.ceil(3 + length / 2.6);
  const upperEdge: Point[] = [];
  const lowerEdge: Point[] = [];
  for (let index = 0; index <= segmentCount; index++) {
    const ratio = index / segmentCount;
    const x = originX + spanX * ratio;
    const y = originY + length * (droop * ratio - 0.36 * ratio ** 3);
    const thickness = length ** 0.72 * Math.sin(Math.PI * (0.15 + 0.85 * ratio));
    const needleLength = thickness * (index % 2 === 0 ? sampleUniform(random, 0.45, 1.15) : 0.25);
    const needleOffsetX = Math.sign(spanX) * needleLength * 0.3;
    upperEdge.push([x + needleOffsetX, y - needleLength * 0.25]);
    lowerEdge.push([x + needleOffsetX, y + needleLength]);
  }
  return [...upperEdge, ...lowerEdge.reverse()];
}

/** Builds the trunk and branches of one tree. */
export function buildConifer(random: Random, options: ConiferOptions): Polygon[] {
  const { height, crownRadius, crownRatio } = options;
  const [baseX, baseY] = options.base;
  const leanX = height * sampleUniform(random, -0.02, 0.02);
  const trunkRadius = 0.6 + height * 0.014;
  const polygons: Polygon[] = [
    [
      [baseX - trunkRadius * 2, baseY + trunkRadius * 2],
      [baseX - trunkRadius * 1.25, baseY - trunkRadius * 0.5],
      [baseX - trunkRadius, baseY - trunkRadius * 4],
      [baseX + leanX, baseY - height],
      [baseX + trunkRadius, baseY - trunkRadius * 4],
      [baseX + trunkRadius * 1.25, baseY - trunkRadius * 0.5],
      [baseX + trunkRadius * 2, baseY + trunkRadius * 2],
    ],
  ];
  const branchCount = Math.round(3 * Math.sqrt(height) * crownRatio);
  for (let index = 1; index <= branchCount; index++) {
    const ratio = (index + sampleUniform(random, -0.6, 0.6)) / branchCount;
    const heightRatio = 1 - ratio * crownRatio;
    const origin: Point = [baseX + leanX * heightRatio, baseY - height * heightRatio];
    const length = crownRadius * ratio ** 0.85 * sampleUniform(random, 0.6, 1.1);
    polygons.push(buildBranch(random, origin, index % 2 === 0 ? length : -length));
  }
  return polygons;
}
