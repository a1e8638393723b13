import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MetricPanel, type Metric } from '@/components/ui/content/MetricPanel';
import { useSetting } from '@/hooks/settings/use-settings';
import { formatAmount } from '@/i18n/brew-text';
import type { BrewMethodId } from '@/lib/brew/catalog';
import { getLiquidUnit, isEspresso, type CoffeeRecipe } from '@/lib/brew/recipe';

type Props = { methodId: BrewMethodId; recipe: CoffeeRecipe | undefined };

/** Shows each liquid in the unit of the user's setting, with the other unit under its label. */
export function RecipeMetrics({ methodId, recipe }: Props): ReactNode {
  const { t } = useTranslation();
  const unit = getLiquidUnit(methodId, useSetting('units'));
  const secondaryUnit = unit === 'oz' ? 'ml' : 'oz';

  function buildLiquidMetric(quantity: 'water' | 'yield', volumeMl: number | undefined): Metric {
    return {
      label: t(`brew.calculator.quantity.${quantity}`),
      value: formatAmount(volumeMl, unit),
      detail: formatAmount(volumeMl, secondaryUnit),
    };
  }

  const coffeeMetric = {
    label: t('brew.calculator.quantity.coffee'),
    value: formatAmount(recipe?.coffeeG, 'g'),
  };
  const waterMetric = buildLiquidMetric('water', recipe?.waterMl);
  const yieldMetric = buildLiquidMetric('yield', recipe?.yieldMl);
  return (
    <MetricPanel
      metrics={
        isEspresso(methodId)
          ? [coffeeMetric, yieldMetric]
          : [coffeeMetric, waterMetric, yieldMetric]
      }
    />
  );
}
