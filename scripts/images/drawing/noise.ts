import { getSmoothstep, interpolateLinear } from './interpolation';
import type { Field } from './layer';
import { createRandom, sampleUniform } from '../../seeded-random';

const LATTICE_SIZE = 128;
const LATTICE_MASK = LATTICE_SIZE - 1;
/** Shifts each octave so that the lattice lines of different octaves do not coincide. */
const OCTAVE_OFFSET = 17.37;

/** Creates gradient noise in about [-1, 1] with a feature size of 1. */
function createNoise(seed: number): Field {
  const random = createRandom(seed);
  const gradients = Float32Array.from({ length: 2 * LATTICE_SIZE ** 2 }, () =>
    sampleUniform(random, -1.7, 1.7),
  );

  function getDotProduct(column: number, row: number, x: number, y: number): number {
    const index = 2 * ((row & LATTICE_MASK) * LATTICE_SIZE + (column & LATTICE_MASK));
    return (gradients[index] ?? 0) * (x - column) + (gradients[index + 1] ?? 0) * (y - row);
  }

  return (x, y) => {
    const column = Math.floor(x);
    const row = Math.floor(y);
    const ratioX = getSmoothstep(0, 1, x - column);
    const topLeft = getDotProduct(column, row, x, y);
    const topRight = getDotProduct(column + 1, row, x, y);
    const bottomLeft = getDotProduct(column, row + 1, x, y);
    const bottomRight = getDotProduct(column + 1, row + 1, x, y);
    return interpolateLinear(
      interpolateLinear(topLeft, topRight, ratioX),
      interpolateLinear(bottomLeft, bottomRight, ratioX),
      getSmoothstep(0, 1, y - row),
    );
  };
}

function sumOctaves(noise: Field, octaveCount: number): Field {
  return (x, y) => {
    let sum = 0;
    let frequency = 1;
    for (let octave = 1; octave <= octaveCount; octave++) {
      const offset = octave * OCTAVE_OFFSET;
      sum += noise(x * frequency + offset, y * frequency + offset) / frequency;
      frequency *= 2;
    }
    return sum;
  };
}

/** Creates noise in about [-1, 1]. Each octave doubles the frequency and halves the amplitude. */
export function createFractalNoise(seed: number, octaveCount: number): Field {
  return sumOctaves(createNoise(seed), octaveCount);
}

/** Creates fractal noise whose maxima form sharp crests. */
export function createRidgedNoise(seed: number, octaveCount: number): Field {
  const noise = createNoise(seed);
  return sumOctaves((x, y) => 0.5 - 1.7 * Math.abs(noise(x, y)), octaveCount);
}
