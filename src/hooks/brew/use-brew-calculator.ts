import { useState } from 'react';

import { useSetting } from '@/hooks/settings/use-settings';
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
  /** Changes the ratio during a drag, without saving it. */
  previewRatio: (ratio: number) => void;
  changeRatio: (ratio: number) => void;
};

/** Starts from the last values of the method, and saves each valid change. */
export function useBrewCalculator(template: RecipeTemplate): BrewCalculator {
  const unitSystem = useSetting('units');
  const [{ lastInputs }, updatePreferences] = useBrewPreferences();
  const savedDraft = createDraft(template, unitSystem, lastInputs[template.methodId]);
  const [draft, setDraft] = useState(savedDraft);
  // Selecting or editing a recipe resets the fields. Each query returns a new object for a custom one.
  if (JSON.stringify(draft.template) !== JSON.stringify(template)) setDraft(savedDraft);

  function saveDraft(nextDraft: CalculatorDraft): void {
    setDraft(nextDraft);
    const { input } = evaluateDraft(nextDraft);
    if (input) updatePreferences({ lastInputs: { ...lastInputs, [template.methodId]: input } });
  }

  return {
    ...evaluateDraft(draft),
    draft,
    changeBasis: (basis) => saveDraft(changeDraftBasis(draft, basis)),
    changeText: (text) => saveDraft({ ...draft, text }),
    previewRatio: (ratio) => setDraft({ ...draft, ratio }),
    changeRatio: (ratio) => saveDraft({ ...draft, ratio }),
  };
}
