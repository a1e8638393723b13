import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/lists/ListRow';
import { ChoiceSheet } from '@/components/ui/overlays/ChoiceSheet';
import { listRecipes } from '@/db/brew/recipes';
import { useQuery } from '@/hooks/runtime/use-query';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import {
  formatRatio,
  formatRecipeCredit,
  formatRecipeDuration,
  getMethodName,
  joinDetails,
} from '@/i18n/brew-text';
import { getTemplateRatio, type RecipeTemplate } from '@/lib/brew/recipes/recipe-template';
import { selectRecipe } from '@/stores/brew/select-recipe';

import { RecipeActions } from './RecipeActions';

type Props = { template: RecipeTemplate };

function describeRecipe(template: RecipeTemplate): string {
  const ratio = formatRatio(getTemplateRatio(template));
  return joinDetails(formatRecipeCredit(template.id), ratio, formatRecipeDuration(template));
}

/** A row that names the selected recipe and opens the list of its method's recipes. */
export function RecipePicker({ template }: Props): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { methodId } = template;
  const recipes = useQuery(listRecipes, methodId);
  const [isOpen, setIsOpen] = useState(false);

  function chooseRecipe(id: string): void {
    setIsOpen(false);
    if (id !== template.id) selectRecipe(runtime, { id, methodId });
  }

  return (
    <>
      <ListRow
        title={template.name}
        subtitle={formatRecipeCredit(template.id)}
        value={t('brew.recipes.change')}
        maxLineCount={2}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet
          title={t('brew.recipes.title', { method: getMethodName(methodId) })}
          choices={recipes.map((recipe) => ({
            id: recipe.id,
            title: recipe.name,
            subtitle: describeRecipe(recipe),
          }))}
          selectedId={template.id}
          onSelect={chooseRecipe}
          onClose={() => setIsOpen(false)}
        >
          <RecipeActions template={template} />
        </ChoiceSheet>
      )}
    </>
  );
}
