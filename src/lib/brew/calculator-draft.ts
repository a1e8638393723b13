import type { CalculatorInput } from './brew-preferences';
import type { BrewMethod } from './methods';
import { parseAmount } from './parse-amount';
import { calculateRecipe, getAmountRange, getLiquidUnit, type CoffeeRecipe } from './recipe';
import { convertFromMetric, type Unit, type UnitSystem } from './units';
import { clampNumber } from '../number/clamp-number';
import type { Range } from '../number/range';

/** The calculator's fields, with the amount as typed. */
export type CalculatorDraft = Omit<CalculatorInput, 'amount'> & {
  method: BrewMethod;
  unitSystem: UnitSystem;
  text: string;
  /** The unit of `text`. */
  unit: Unit;
};

/** `input` and `recipe` are absent while the typed amount is invalid. */
export type DraftEvaluation = {
  metricRange: Range;
  input?: CalculatorInput;
  recipe?: CoffeeRecipe;
};

export function createDraft(
  method: BrewMethod,
  unitSystem: UnitSystem,
  input: CalculatorInput = {
    basis: 'coffee',
    amount: method.defaultCoffeeG,
    ratio: method.defaultRatio,
  },
): CalculatorDraft {
  const unit = input.basis === 'coffee' ? 'g' : getLiquidUnit(method.id, unitSystem);
  return {
    method,
    unitSystem,
    unit,
    basis: input.basis,
    text: String(convertFromMetric(input.amount, unit)),
    ratio: clampNumber(input.ratio, method.ratioMin, method.ratioMax),
  };
}

export function evaluateDraft({
  method,
  basis,
  text,
  unit,
  ratio,
}: CalculatorDraft): DraftEvaluation {
  const metricRange = getAmountRange(basis, ratio);
  const amount = parseAmount(text, unit, metricRange);
  if (amount === undefined) return { metricRange };
  const input = { basis, amount, ratio };
  return { metricRange, input, recipe: calculateRecipe(method.id, input) };
}

/** Expresses the same recipe in `basis`. An invalid amount falls back to the default dose. */
export function changeDraftBasis(
  draft: CalculatorDraft,
  basis: CalculatorInput['basis'],
): CalculatorDraft {
  if (basis === draft.basis) return draft;
  const { method, unitSystem, ratio } = draft;
  const { coffeeG, waterMl } =
    evaluateDraft(draft).recipe ??
    calculateRecipe(method.id, { basis: 'coffee', amount: method.defaultCoffeeG, ratio });
  return createDraft(method, unitSystem, {
    basis,
    amount: basis === 'coffee' ? coffeeG : waterMl,
    ratio,
  });
}
