import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/feedback/Notice';
import { icons } from '@/constants/icons';
import { formatAmount, joinDetails } from '@/i18n/brew-text';
import { scaleWater, type RecipeTemplate } from '@/lib/brew/recipes/recipe-template';

type Props = { template: RecipeTemplate; waterMl: number };

/** Splits `waterMl` for a recipe with ice or bypass water. */
export function WaterBreakdown({ template, waterMl }: Props): ReactNode {
  const { t } = useTranslation();
  const { iceG, bypassG } = scaleWater(template, waterMl);
  if (iceG === 0 && bypassG === 0) return null;

  function formatPart(part: 'hot' | 'ice' | 'bypass', weightG: number): string | null {
    if (weightG === 0) return null;
    return t(`brew.calculator.waterParts.${part}`, { amount: formatAmount(weightG, 'g') });
  }

  return (
    <Notice
      symbol={iceG > 0 ? icons.snowflake : icons.drop}
      message={joinDetails(
        formatPart('hot', waterMl - iceG - bypassG),
        formatPart('ice', iceG),
        formatPart('bypass', bypassG),
      )}
    />
  );
}
