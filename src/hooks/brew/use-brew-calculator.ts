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
import type { BrewMethod } from '@/lib/brew/methods';

import { useBrewPreferences } from './use-brew-preferences';

export type BrewCalculator = DraftEvaluation & {
  draft: CalculatorDraft;
  changeBasis: (basis: CalculatorInput['basis']) => void;
  changeText: (text: string) => void;
  /** Changes the ratio during a drag, without saving it. */
  previewRatio: (ratio: number) => void;
  changeRatio: (ratio: number) => void;
};

/** Starts from `repeatedInput` or the last values of `method`, and saves each valid change. */
export function useBrewCalculator(
  method: BrewMethod,
  repeatedInput?: CalculatorInput,
): BrewCalculator {
  const unitSystem = useSetting('units');
  const [{ lastInputs }, updatePreferences] = useBrewPreferences();
  const [draft, setDraft] = useState(() =>
    createDraft(method, unitSystem, repeatedInput ?? lastInputs[method.id]),
  );

  function saveDraft(nextDraft: CalculatorDraft): void {
    setDraft(nextDraft);
    const { input } = evaluateDraft(nextDraft);
    if (input) updatePreferences({ lastInputs: { ...lastInputs, [method.id]: input } });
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
