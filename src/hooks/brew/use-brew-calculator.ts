import { useState } from 'react';

import { useSetting } from '@/hooks/settings/use-settings';
import { useDebouncedSave } from '@/hooks/ui/use-debounced-save';
import type { CalculatorInput } from '@/lib/brew/brew-preferences';
import {
  changeDraftBasis,
  createDraft,
  evaluateDraft,
  type CalculatorDraft,
  type DraftEvaluation,
} from '@/lib/brew/calculator-draft';
import type { RecipeTemplate } from '@/lib/brew/recipes/recipe-template';

import { useBrewPreferences } from './use-brew-preferences';

export type BrewCalculator = DraftEvaluation & {
  draft: CalculatorDraft;
  changeBasis: (basis: CalculatorInput['basis']) => void;
  changeText: (text: string) => void;
  changeRatio: (ratio: number) => void;
};

type CalculatorState = {
  draft: CalculatorDraft;
  /** The result of the last valid change. */
  changedInput?: CalculatorInput;
};

/** Starts from the last values of the method, and saves the last valid change. */
export function useBrewCalculator(template: RecipeTemplate): BrewCalculator {
  const unitSystem = useSetting('units');
  const [{ lastInputs }, updatePreferences] = useBrewPreferences();
  const savedDraft = createDraft(template, unitSystem, lastInputs[template.methodId]);
  const [{ draft, changedInput }, setState] = useState<CalculatorState>({ draft: savedDraft });
  // Selecting or editing a recipe resets the fields.
  if (draft.template !== template) setState({ draft: savedDraft });

  useDebouncedSave(changedInput, (input) =>
    updatePreferences({ lastInputs: { ...lastInputs, [template.methodId]: input } }),
  );

  function updateDraft(getNextDraft: (draft: CalculatorDraft) => CalculatorDraft): void {
    setState((state) => {
      const nextDraft = getNextDraft(state.draft);
      return {
        draft: nextDraft,
        changedInput: evaluateDraft(nextDraft).input ?? state.changedInput,
      };
    });
  }

  return {
    ...evaluateDraft(draft),
    draft,
    changeBasis: (basis) => updateDraft((currentDraft) => changeDraftBasis(currentDraft, basis)),
    changeText: (text) => updateDraft((currentDraft) => ({ ...currentDraft, text })),
    changeRatio: (ratio) => updateDraft((currentDraft) => ({ ...currentDraft, ratio })),
  };
}
