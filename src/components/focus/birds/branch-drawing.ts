import type { Drawing } from '@/components/timers/artwork/shapes';

import { FEET_Y } from './bird-parts';

// All lengths are in the units of a bird's view box.
export const BRANCH_HEIGHT = 122;
const BASE_LENGTH = 22;
const TIP_LENGTH = 30;
const LEAF_LENGTH = 32;
const BIRD_SPACING = 92;
const FEET_X = 54;
const SAMPLE_STEP = 4;

/** Returns the width of a branch that holds `birdCount` birds, with its leaves. */
export function getBranchWidth(birdCount: number): number {
  return BASE_LENGTH + birdCount * BIRD_SPACING + TIP_LENGTH + LEAF_LENGTH;
}

function getTopY(x: number): number {
  return 90 + 5 * Math.cos(x / 62);
}

/** Returns the top left corner of the bird at `index`, whose feet then rest on the branch. */
export function getBirdOrigin(index: number): { x: number; y: number } {
  const x = BASE_LENGTH + index * BIRD_SPACING;
  return { x, y: getTopY(x + FEET_X) - FEET_Y };
}

/** Returns the tapering wood from `topShare` of its thickness down to its underside. */
function buildWood(length: number, topShare: number): string {
  const topPoints: string[] = [];
  const bottomPoints: string[] = [];
  for (let x = 0; x <= length; x += SAMPLE_STEP) {
    const thickness = 11 - (8.6 * x) / length;
    topPoints.push(`${x} ${(getTopY(x) + topShare * thickness).toFixed(2)}`);
    bottomPoints.unshift(`${x} ${(getTopY(x) + thickness).toFixed(2)}`);
  }
  return `M${[...topPoints, ...bottomPoints].join('L')}Z`;
}

/** Returns one side of a leaf that grows from the branch at `x`, at `angle` radians. */
function buildHalfLeaf([x, angle]: [number, number], side: 1 | -1): string {
  const tipX = LEAF_LENGTH * Math.cos(angle);
  const tipY = LEAF_LENGTH * Math.sin(angle);
  const controlX = 0.45 * tipX - 0.42 * side * tipY;
  const controlY = 0.45 * tipY + 0.42 * side * tipX;
  return `M${x} ${getTopY(x) + 1.5}q${controlX} ${controlY} ${tipX} ${tipY}Z`;
}

/** Returns a branch that grows from the left edge and holds `birdCount` birds. */
export function buildBranchDrawing(birdCount: number): Drawing {
  const length = getBranchWidth(birdCount) - LEAF_LENGTH;
  const leaves: [x: number, angle: number][] = [
    [length - 3, -0.25],
    [length - 16, -1.1],
    [length - 22, 0.75],
  ];
  for (let index = 0; index < birdCount - 1; index += 2) {
    leaves.push([getBirdOrigin(index).x + 68, 0.95]);
  }
  return {
    litLeaves: { path: leaves.map((leaf) => buildHalfLeaf(leaf, -1)).join(''), color: '#6DB886' },
    shadedLeaves: { path: leaves.map((leaf) => buildHalfLeaf(leaf, 1)).join(''), color: '#48956A' },
    wood: { path: buildWood(length, 0), color: '#91725A' },
    woodShadow: { path: buildWood(length, 0.58), color: '#735847' },
  };
}
