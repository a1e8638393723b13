import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/buttons/Button';
import { icons } from '@/constants/icons';
import { findBundledRecipe } from '@/lib/brew/recipes/bundled-recipes';
import type { RecipeTemplate } from '@/lib/brew/recipes/recipe-template';

type Props = { template: RecipeTemplate };

export function RecipeActions({ template }: Props): ReactNode {
  const { t } = useTranslation();

  function openEditor(mode: 'edit' | 'copy'): void {
    router.navigate({
      pathname: '/brew/recipes/[recipeId]',
      params: { recipeId: template.id, mode },
    });
  }

  return (
    <>
      {!findBundledRecipe(template.id) && (
        <Button
          variant="secondary"
          symbol={icons.edit}
          label={t('brew.recipes.edit')}
          onPress={() => openEditor('edit')}
        />
      )}
      <Button
        variant="secondary"
        symbol={icons.copy}
        label={t('brew.recipes.duplicate')}
        onPress={() => openEditor('copy')}
      />
    </>
  );
}
