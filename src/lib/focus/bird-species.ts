import type { PaletteId } from '../settings/settings';

/** Ordered so that neighbors on a branch differ in color. */
const SPECIES_SEQUENCE = [
  'blueJay',
  'goldfinch',
  'cardinal',
  'kingfisher',
  'snowyOwl',
  'hummingbird',
] as const;

/** Returns the species of the bird that follows `earnedCount` earlier ones. */
export function getBirdSpeciesId(earnedCount: number): PaletteId {
  return SPECIES_SEQUENCE[earnedCount % SPECIES_SEQUENCE.length] ?? SPECIES_SEQUENCE[0];
}
