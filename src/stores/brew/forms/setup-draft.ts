import type { BrewSetup } from '@/lib/brew/coffee-plan';
import { MAX_LABEL_LENGTH } from '@/lib/brew/ranges';
import type { UnitSystem } from '@/lib/brew/units';

import {
  formatTemperatureInput,
  hasFieldErrors,
  parseTemperatureField,
  parseTextField,
} from './parse-fields';

export type SetupDraft = { beanId: string | null; grindText: string; temperatureText: string };

export type SetupEvaluation = {
  setup: BrewSetup;
  grindError: string | undefined;
  temperatureError: string | undefined;
  isValid: boolean;
};

export function createSetupDraft(setup: BrewSetup, unitSystem: UnitSystem): SetupDraft {
  return {
    beanId: setup.beanId,
    grindText: setup.grindSetting ?? '',
    temperatureText: formatTemperatureInput(setup.tempC, unitSystem),
  };
}

export function evaluateSetupDraft(draft: SetupDraft, unitSystem: UnitSystem): SetupEvaluation {
  const grind = parseTextField(draft.grindText, MAX_LABEL_LENGTH);
  const temperature = parseTemperatureField(draft.temperatureText, unitSystem);
  return {
    setup: { beanId: draft.beanId, grindSetting: grind.value || null, tempC: temperature.value },
    grindError: grind.error,
    temperatureError: temperature.error,
    isValid: !hasFieldErrors({ grind, temperature }),
  };
}
