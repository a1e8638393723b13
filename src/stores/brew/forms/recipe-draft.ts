import { i18n } from '@/i18n/i18n';
import {
  getTemplateRatio,
  type RecipeStep,
  type RecipeTemplate,
} from '@/lib/brew/recipes/recipe-template';
import type { UnitSystem } from '@/lib/brew/units';

import { formatTemperatureInput } from './parse-fields';

const NEW_STEP_DURATION_SEC = 30;

/** `key` identifies the step while steps are added, moved and removed. */
export type StepDraft = Record<keyof RecipeStep, string> & { key: number };

export type RecipeFieldName =
  'name' | 'coffeeG' | 'ratio' | 'temperature' | 'grind' | 'iceG' | 'bypassG' | 'preparation';

/** The editor's fields as typed. */
export type RecipeDraft = Record<RecipeFieldName, string> & { steps: StepDraft[] };

function formatWeightInput(weightG: number): string {
  return weightG === 0 ? '' : String(weightG);
}

export function createRecipeDraft(template: RecipeTemplate, unitSystem: UnitSystem): RecipeDraft {
  return {
    name: template.name,
    coffeeG: String(template.coffeeG),
    ratio: String(getTemplateRatio(template)),
    temperature: formatTemperatureInput(template.tempC, unitSystem),
    grind: template.grind,
    iceG: formatWeightInput(template.iceG),
    bypassG: formatWeightInput(template.bypassG),
    preparation: template.preparation,
    steps: template.steps.map((step, key) => ({
      ...step,
      key,
      durationSec: String(step.durationSec),
      waterG: formatWeightInput(step.waterG),
    })),
  };
}

/** Copies the pours, the ice and the bypass water of `template`, which has the same steps. */
export function applyWaterAmounts(draft: RecipeDraft, template: RecipeTemplate): RecipeDraft {
  return {
    ...draft,
    iceG: formatWeightInput(template.iceG),
    bypassG: formatWeightInput(template.bypassG),
    steps: draft.steps.map((step, index) => ({
      ...step,
      waterG: formatWeightInput(template.steps[index]?.waterG ?? 0),
    })),
  };
}

export function createStepDraft(existingSteps: StepDraft[]): StepDraft {
  return {
    key: Math.max(...existingSteps.map(({ key }) => key)) + 1,
    label: i18n.t('brew.editor.newStepLabel'),
    instruction: '',
    durationSec: String(NEW_STEP_DURATION_SEC),
    waterG: '',
  };
}

export function moveStep(
  steps: StepDraft[],
  movedStep: StepDraft,
  targetIndex: number,
): StepDraft[] {
  const otherSteps = steps.filter((step) => step !== movedStep);
  return [...otherSteps.slice(0, targetIndex), movedStep, ...otherSteps.slice(targetIndex)];
}
