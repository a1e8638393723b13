import { useState } from 'react';

import { saveCustomRecipe } from '@/db/brew/recipes';
import { useGoBack } from '@/hooks/navigation/use-go-back';
import { useLeaveGuard, type LeaveGuard } from '@/hooks/navigation/use-leave-guard';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { useSetting } from '@/hooks/settings/use-settings';
import { useSingleFlight } from '@/hooks/ui/use-single-flight';
import type { RecipeTemplate } from '@/lib/brew/recipes/recipe-template';
import {
  evaluateRecipeDraft,
  type RecipeEvaluation,
} from '@/stores/brew/forms/evaluate-recipe-draft';
import { createRecipeDraft, type RecipeDraft } from '@/stores/brew/forms/recipe-draft';
import { selectRecipe } from '@/stores/brew/select-recipe';

export type RecipeForm = RecipeEvaluation & {
  draft: RecipeDraft;
  updateDraft: (changes: Partial<RecipeDraft>) => void;
  guard: LeaveGuard;
  /** Saves the recipe, selects it in the calculator and closes the editor. */
  submitForm: () => void;
  /** Closes the editor without a prompt. */
  closeForm: () => void;
};

/** Edits `source`, or a new recipe that starts from it if `isCopy`. */
export function useRecipeForm(source: RecipeTemplate, isCopy: boolean): RecipeForm {
  const runtime = useRuntime();
  const unitSystem = useSetting('units');
  const goBack = useGoBack(`/brew/${source.methodId}`);
  const [initialDraft] = useState(() => createRecipeDraft(source, unitSystem));
  const [draft, setDraft] = useState(initialDraft);
  const guard = useLeaveGuard(JSON.stringify(draft) !== JSON.stringify(initialDraft));
  const evaluation = evaluateRecipeDraft(draft, source, unitSystem);

  function closeForm(): void {
    guard.allowLeave();
    goBack();
  }

  const submitForm = useSingleFlight(() => {
    if (evaluation.problem) return false;
    const result = runtime.commit((transaction) =>
      saveCustomRecipe(transaction, evaluation.template, isCopy ? undefined : source.id),
    );
    if (!result.isCommitted) return false;
    selectRecipe(runtime, { id: result.value, methodId: source.methodId });
    closeForm();
    return true;
  });

  return {
    ...evaluation,
    draft,
    updateDraft: (changes) => setDraft({ ...draft, ...changes }),
    guard,
    submitForm,
    closeForm,
  };
}
