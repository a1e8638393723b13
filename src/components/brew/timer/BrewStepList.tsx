import type { ReactNode } from 'react';

import { ListSection } from '@/components/ui/lists/ListSection';
import { useSetting } from '@/hooks/settings/use-settings';
import { formatAmount } from '@/i18n/brew-text';
import { listBrewSteps } from '@/lib/brew/brew-steps';
import { getLiquidUnit, type CoffeeRecipe } from '@/lib/brew/recipe';
import { formatElapsed } from '@/lib/time/format-duration';
import { LEAD_IN_STEP_INDEX } from '@/lib/timer/timeline';

import { StepRow } from './StepRow';

type Props = { recipe: CoffeeRecipe; title?: string; currentIndex?: number };

/** Lists each pour with its cumulative water target, and each other step with its duration. */
export function BrewStepList({
  recipe,
  title,
  currentIndex = LEAD_IN_STEP_INDEX,
}: Props): ReactNode {
  const unit = getLiquidUnit(recipe.methodId, useSetting('units'));
  return (
    <ListSection title={title}>
      {listBrewSteps(recipe).map(({ label, targetMl, durationMs }, index) => (
        <StepRow
          key={label}
          label={label}
          value={targetMl === null ? formatElapsed(durationMs) : formatAmount(targetMl, unit)}
          index={index}
          currentIndex={currentIndex}
        />
      ))}
    </ListSection>
  );
}
