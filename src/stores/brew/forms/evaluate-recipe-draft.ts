import { formatRangeError } from '@/i18n/brew-text';
import { i18n } from '@/i18n/i18n';
import { getBrewMethod } from '@/lib/brew/methods';
import {
  MAX_INSTRUCTION_LENGTH,
  MAX_LABEL_LENGTH,
  MAX_NAME_LENGTH,
  STEP_DURATION_RANGE_SEC,
  WATER_PART_RANGE_G,
} from '@/lib/brew/ranges';
import { calculateRecipe, getAmountRange } from '@/lib/brew/recipe';
import {
  getExactRatio,
  getTotalWaterG,
  type RecipeStep,
  type RecipeTemplate,
} from '@/lib/brew/recipes/recipe-template';
import { roundToTenth } from '@/lib/brew/round-to-tenth';
import { convertRange, type UnitSystem } from '@/lib/brew/units';

import {
  hasFieldErrors,
  parseNameField,
  parseNumberField,
  parseTemperatureField,
  parseTextField,
  parseWeightField,
  type ParsedField,
} from './parse-fields';
import type { RecipeDraft, RecipeFieldName, StepDraft } from './recipe-draft';

type StepEvaluation = {
  fields: Record<keyof RecipeStep, ParsedField<unknown>>;
  step: RecipeStep;
  isValid: boolean;
};

export type RecipeEvaluation = {
  fields: Record<RecipeFieldName, ParsedField<unknown>>;
  template: RecipeTemplate;
  /** The water that the dose and the ratio require, or `null` while either is invalid. */
  expectedWaterG: number | null;
  /** The sum of the pours, the ice and the bypass water. */
  actualWaterG: number;
  /** The first reason why `template` cannot be saved. */
  problem: 'invalidField' | 'noPour' | 'waterMismatch' | null;
};

export function evaluateStepDraft(draft: StepDraft): StepEvaluation {
  const durationError = i18n.t('brew.editor.secondsError', STEP_DURATION_RANGE_SEC);
  const fields = {
    label: parseNameField(draft.label, MAX_LABEL_LENGTH),
    instruction: parseTextField(draft.instruction, MAX_INSTRUCTION_LENGTH),
    durationSec: parseNumberField(draft.durationSec, STEP_DURATION_RANGE_SEC, durationError),
    waterG: parseWeightField(draft.waterG, WATER_PART_RANGE_G),
  };
  const step = {
    label: fields.label.value,
    instruction: fields.instruction.value,
    durationSec: Math.round(fields.durationSec.value),
    waterG: fields.waterG.value ?? 0,
  };
  return { fields, step, isValid: !hasFieldErrors(fields) };
}

function parseDose(
  draft: RecipeDraft,
  source: RecipeTemplate,
): { coffeeG: ParsedField<number>; ratio: ParsedField<number>; expectedWaterG: number | null } {
  const { ratioMin: min, ratioMax: max } = getBrewMethod(source.methodId);
  const ratioError = i18n.t('brew.editor.ratioError', { min, max });
  const ratio = parseNumberField(draft.ratio, { min, max }, ratioError);
  const exactRatio = getExactRatio(source, ratio.value);
  const coffeeRange = convertRange(getAmountRange('coffee', exactRatio), 'g');
  const coffeeG = parseNumberField(draft.coffeeG, coffeeRange, formatRangeError(coffeeRange, 'g'));
  if (hasFieldErrors({ coffeeG, ratio })) return { coffeeG, ratio, expectedWaterG: null };

  const input = { basis: 'coffee', amount: coffeeG.value, ratio: exactRatio } as const;
  return { coffeeG, ratio, expectedWaterG: calculateRecipe(source.methodId, input).waterMl };
}

/** `source` is the recipe from which `draft` was created. */
export function evaluateRecipeDraft(
  draft: RecipeDraft,
  source: RecipeTemplate,
  unitSystem: UnitSystem,
): RecipeEvaluation {
  const { expectedWaterG, ...doseFields } = parseDose(draft, source);
  const fields = {
    ...doseFields,
    name: parseNameField(draft.name, MAX_NAME_LENGTH),
    temperature: parseTemperatureField(draft.temperature, unitSystem),
    grind: parseTextField(draft.grind, MAX_LABEL_LENGTH),
    iceG: parseWeightField(draft.iceG, WATER_PART_RANGE_G),
    bypassG: parseWeightField(draft.bypassG, WATER_PART_RANGE_G),
    preparation: parseTextField(draft.preparation, MAX_INSTRUCTION_LENGTH),
  };
  const stepEvaluations = draft.steps.map(evaluateStepDraft);
  const template = {
    id: source.id,
    methodId: source.methodId,
    name: fields.name.value,
    coffeeG: fields.coffeeG.value,
    tempC: fields.temperature.value,
    grind: fields.grind.value,
    iceG: fields.iceG.value ?? 0,
    bypassG: fields.bypassG.value ?? 0,
    preparation: fields.preparation.value,
    steps: stepEvaluations.map(({ step }) => step),
  };
  const actualWaterG = roundToTenth(getTotalWaterG(template));

  function findProblem(): RecipeEvaluation['problem'] {
    if (hasFieldErrors(fields) || stepEvaluations.some(({ isValid }) => !isValid)) {
      return 'invalidField';
    }
    if (template.steps.every(({ waterG }) => waterG === 0)) return 'noPour';
    return actualWaterG === expectedWaterG ? null : 'waterMismatch';
  }

  return { fields, template, expectedWaterG, actualWaterG, problem: findProblem() };
}
