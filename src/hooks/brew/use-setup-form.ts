import { useState } from 'react';

import { findLastBrewLog } from '@/db/brew/brew-logs';
import { readDefaultSetup } from '@/db/brew/brew-setup';
import { useQuery } from '@/hooks/runtime/use-query';
import { useSetting } from '@/hooks/settings/use-settings';
import type { RecipeTemplate } from '@/lib/brew/recipes/recipe-template';
import {
  createSetupDraft,
  evaluateSetupDraft,
  type SetupDraft,
  type SetupEvaluation,
} from '@/stores/brew/forms/setup-draft';

export type SetupForm = SetupEvaluation & {
  draft: SetupDraft;
  updateDraft: (changes: Partial<SetupDraft>) => void;
};

/** A field follows the last brew until `initialChanges` or the user sets it. */
export function useSetupForm(
  { id: recipeId, methodId, tempC }: RecipeTemplate,
  initialChanges: Partial<SetupDraft>,
): SetupForm {
  const unitSystem = useSetting('units');
  const [changes, setChanges] = useState(initialChanges);
  const [recipeTempC, setRecipeTempC] = useState(tempC);
  // A recipe with another temperature replaces the one that was typed or repeated.
  if (tempC !== recipeTempC) {
    setRecipeTempC(tempC);
    setChanges({ ...changes, temperatureText: undefined });
  }

  const lastBeanId = useQuery(findLastBrewLog)?.beanId ?? null;
  const { beanId = lastBeanId } = changes;
  const defaultSetup = useQuery(readDefaultSetup, methodId, recipeId, beanId);
  const defaults = createSetupDraft(defaultSetup, unitSystem);
  const draft = {
    beanId,
    grindText: changes.grindText ?? defaults.grindText,
    temperatureText: changes.temperatureText ?? defaults.temperatureText,
  };

  return {
    ...evaluateSetupDraft(draft, unitSystem),
    draft,
    updateDraft: (nextChanges) => setChanges({ ...changes, ...nextChanges }),
  };
}
