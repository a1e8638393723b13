import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecipeEditor } from '@/components/brew/recipes/RecipeEditor';
import { ProGuard } from '@/components/pro/ProGuard';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { findRecipe } from '@/db/brew/recipes';
import { useRouteRecord } from '@/hooks/brew/use-route-record';
import { findBundledRecipe } from '@/lib/brew/recipes/bundled-recipes';

/** Edits a custom recipe if `mode` is "edit". Otherwise it edits a copy of `recipeId`. */
export default function RecipeEditorRoute(): ReactNode {
  const { t } = useTranslation();
  const { recipeId, mode } = useLocalSearchParams();
  const template = useRouteRecord(findRecipe, String(recipeId));
  if (!template) return <NotFoundScreen />;

  const isCopy = mode !== 'edit' || findBundledRecipe(template.id) !== undefined;
  const name = isCopy ? t('brew.recipes.copyName', { name: template.name }) : template.name;
  return (
    <ProGuard reason="brew">
      <RecipeEditor key={`${template.id}/${mode}`} source={{ ...template, name }} isCopy={isCopy} />
    </ProGuard>
  );
}
