import type { CalculatorInput } from './brew-preferences';
import { getBrewMethod } from './methods';
import { formatAmountInput, parseAmount } from './parse-amount';
import { calculateRecipe, getAmountRange, getLiquidUnit, type CoffeeRecipe } from './recipe';
import { getExactRatio, getTemplateRatio, type RecipeTemplate } from './recipes/recipe-template';
import type { Unit, UnitSystem } from './units';
import { clampNumber } from '../number/clamp-number';
import type { Range } from '../number/range';

/** The calculator's fields, with the amount as typed. */
export type CalculatorDraft = Omit<CalculatorInput, 'amount'> & {
  template: RecipeTemplate;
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

function calculateAmounts(template: RecipeTemplate, input: CalculatorInput): CoffeeRecipe {
  const exactInput = { ...input, ratio: getExactRatio(template, input.ratio) };
  return { ...calculateRecipe(template.methodId, exactInput), ratio: input.ratio };
}

export function createDraft(
  template: RecipeTemplate,
  unitSystem: UnitSystem,
  input: CalculatorInput = {
    basis: 'coffee',
    amount: template.coffeeG,
    ratio: getTemplateRatio(template),
  },
): CalculatorDraft {
  const { basis, amount } = input;
  const method = getBrewMethod(template.methodId);
  const unit = basis === 'coffee' ? 'g' : getLiquidUnit(method.id, unitSystem);
  const ratio = clampNumber(input.ratio, method.ratioMin, method.ratioMax);
  const metricRange = getAmountRange(basis, getExactRatio(template, ratio));
  const text = formatAmountInput(amount, unit, metricRange);
  return { template, unitSystem, unit, basis, text, ratio };
}

export function evaluateDraft({
  template,
  basis,
  text,
  unit,
  ratio,
}: CalculatorDraft): DraftEvaluation {
  const metricRange = getAmountRange(basis, getExactRatio(template, ratio));
  const amount = parseAmount(text, unit, metricRange);
  if (amount === undefined) return { metricRange };
  const input = { basis, amount, ratio };
  return { metricRange, input, recipe: calculateAmounts(template, input) };
}

/** Expresses the same recipe in `basis`. An invalid amount falls back to the default dose. */
export function changeDraftBasis(
  draft: CalculatorDraft,
  basis: CalculatorInput['basis'],
): CalculatorDraft {
  if (basis === draft.basis) return draft;
  const { template, unitSystem, ratio } = draft;
  const { coffeeG, waterMl } =
    evaluateDraft(draft).recipe ??
    calculateAmounts(template, { basis: 'coffee', amount: template.coffeeG, ratio });
  return createDraft(template, unitSystem, {
    basis,
    amount: basis === 'coffee' ? coffeeG : waterMl,
    ratio,
  });
}
