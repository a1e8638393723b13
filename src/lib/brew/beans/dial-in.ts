import { findGrindMidpoint, getGrindDistance } from './grind-setting';
import { clampNumber } from '../../number/clamp-number';
import type { BrewSetup } from '../coffee-plan';
import { getActualRatio, type LoggedAmounts } from '../logged-brew';
import { getBrewMethod } from '../methods';
import { isEspresso } from '../recipe';
import { roundToTenth } from '../round-to-tenth';
import type { Taste } from '../tastes';

/** The lowest rating of a good brew, and the rating assumed for an unrated balanced one. */
const GOOD_RATING = 4;
const FILTER_RATIO_CHANGE = 1;
const ESPRESSO_RATIO_CHANGE = 0.2;

export type TastedBrew = LoggedAmounts &
  BrewSetup & { id: string; recipeId: string | null; rating: number | null; taste: Taste | null };

/** One variable to change. `restore…` returns to the value of the best brew. */
export type Suggestion =
  | { kind: 'restoreGrind' | 'grindFiner' | 'grindCoarser' | 'bisectGrind'; grindSetting: string }
  | { kind: 'raiseTemperature' | 'lowerTemperature'; grindSetting: string }
  | { kind: 'restoreTemperature'; tempC: number }
  | { kind: 'restoreRatio' | 'changeRatio'; ratio: number };

/** Orders brews by rating. A balanced taste breaks a tie. */
function getScore({ rating, taste }: TastedBrew): number {
  return taste === 'balanced' ? (rating ?? GOOD_RATING) + 0.5 : (rating ?? 0);
}

export function isGoodBrew({ rating, taste }: TastedBrew): boolean {
  return taste === 'balanced' || (rating ?? 0) >= GOOD_RATING;
}

/** Returns the first brew with the highest score, or `undefined` if none is rated or balanced. */
export function selectBestBrew<Brew extends TastedBrew>(brews: Brew[]): Brew | undefined {
  const bestScore = Math.max(0, ...brews.map(getScore));
  return bestScore > 0 ? brews.find((brew) => getScore(brew) === bestScore) : undefined;
}

function hasDifferentGrind(
  { grindSetting: first }: TastedBrew,
  { grindSetting: second }: TastedBrew,
): boolean {
  return (
    first !== null && second !== null && first !== second && getGrindDistance(first, second) > 0
  );
}

/** Returns the grind setting of the lowest-rated brew of the recipe of `best` that had `taste`. */
export function findContrastingGrind(
  best: TastedBrew,
  history: TastedBrew[],
  taste: Taste,
): string | null {
  const [worst] = history
    .filter((brew) => brew.recipeId === best.recipeId && brew.taste === taste)
    .filter((brew) => hasDifferentGrind(brew, best))
    .sort((first, second) => getScore(first) - getScore(second));
  return worst?.grindSetting ?? null;
}

function suggestRestoring(brew: TastedBrew, best: TastedBrew): Suggestion | null {
  if (best.grindSetting !== null && hasDifferentGrind(brew, best)) {
    return { kind: 'restoreGrind', grindSetting: best.grindSetting };
  }
  if (best.tempC !== null && brew.tempC !== null && best.tempC !== brew.tempC) {
    return { kind: 'restoreTemperature', tempC: best.tempC };
  }
  const ratio = getActualRatio(best);
  return ratio === getActualRatio(brew) ? null : { kind: 'restoreRatio', ratio };
}

/** Names a new setting only between a sour and a bitter one: a scale can run either way. */
function suggestGrind({ grindSetting, taste }: TastedBrew, peers: TastedBrew[]): Suggestion | null {
  if (grindSetting === null) return null;
  const oppositeTaste = taste === 'sour' ? 'bitter' : 'sour';
  const [nearestSetting] = peers
    .flatMap((peer) =>
      peer.taste === oppositeTaste && peer.grindSetting ? [peer.grindSetting] : [],
    )
    .sort(
      (first, second) =>
        getGrindDistance(first, grindSetting) - getGrindDistance(second, grindSetting),
    );
  if (!nearestSetting || getGrindDistance(nearestSetting, grindSetting) === Infinity) {
    return { kind: taste === 'sour' ? 'grindFiner' : 'grindCoarser', grindSetting };
  }
  const midpoint = findGrindMidpoint(grindSetting, nearestSetting);
  if (midpoint) return { kind: 'bisectGrind', grindSetting: midpoint };
  // The adjacent setting already had the opposite taste, so the grind has no room left.
  return { kind: taste === 'sour' ? 'raiseTemperature' : 'lowerTemperature', grindSetting };
}

function suggestRatio(brew: TastedBrew, best: TastedBrew | undefined): Suggestion | null {
  const direction = brew.taste === 'weak' ? -1 : 1;
  const currentRatio = getActualRatio(brew);
  const correctsStrength = (ratio: number): boolean =>
    Math.sign(ratio - currentRatio) === direction;
  if (best && correctsStrength(getActualRatio(best))) {
    return { kind: 'restoreRatio', ratio: getActualRatio(best) };
  }
  const { ratioMin, ratioMax } = getBrewMethod(brew.methodId);
  const change = isEspresso(brew.methodId) ? ESPRESSO_RATIO_CHANGE : FILTER_RATIO_CHANGE;
  const ratio = clampNumber(roundToTenth(currentRatio + direction * change), ratioMin, ratioMax);
  return correctsStrength(ratio) ? { kind: 'changeRatio', ratio } : null;
}

/**
 * Returns the one change that corrects the taste of `brew`, or `null` if its data suggests none.
 * `history` holds brews of the same bean and method, newest first.
 */
export function suggestChange(brew: TastedBrew, history: TastedBrew[]): Suggestion | null {
  if (brew.taste === null || brew.taste === 'balanced') return null;
  const peers = history.filter(({ id, recipeId }) => id !== brew.id && recipeId === brew.recipeId);
  const best = selectBestBrew(
    peers.filter((peer) => isGoodBrew(peer) && (peer.taste === null || peer.taste === 'balanced')),
  );
  if (brew.taste === 'weak' || brew.taste === 'strong') return suggestRatio(brew, best);
  return (best && suggestRestoring(brew, best)) ?? suggestGrind(brew, peers);
}
