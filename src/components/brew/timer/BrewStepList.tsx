import type { ReactNode } from 'react';

import { ListSection } from '@/components/ui/lists/ListSection';
import { formatAmount, joinDetails, listBrewSteps } from '@/i18n/brew-text';
import type { BrewStep } from '@/lib/brew/brew-steps';
import type { RecipeTemplate } from '@/lib/brew/recipes/recipe-template';
import { formatElapsed } from '@/lib/time/format-duration';
import { LEAD_IN_STEP_INDEX } from '@/lib/timer/timeline';

import { StepRow } from './StepRow';

type Props = { template: RecipeTemplate; waterMl: number; title?: string; currentIndex?: number };

function formatStepValue({ target, durationMs }: BrewStep): string {
  return joinDetails(target && formatAmount(target.weightG, 'g'), formatElapsed(durationMs));
}

/** Lists each step with its duration, and each pour with its target on the scale. */
export function BrewStepList({
  template,
  waterMl,
  title,
  currentIndex = LEAD_IN_STEP_INDEX,
}: Props): ReactNode {
  return (
    <ListSection title={title}>
      {listBrewSteps(template, waterMl).map((step, index) => (
        <StepRow
          key={index}
          label={step.label}
          value={formatStepValue(step)}
          index={index}
          currentIndex={currentIndex}
        />
      ))}
    </ListSection>
  );
}
