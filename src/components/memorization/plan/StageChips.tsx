import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/buttons/Chip';
import { icons } from '@/constants/icons';
import { masteryColors } from '@/constants/theme';
import type { PlanPage } from '@/db/memorization/plan-page';
import { useViewport } from '@/hooks/ui/use-viewport';
import type { PlanStep } from '@/lib/memorization/plan';
import { STAGES } from '@/lib/memorization/stages';

import { getStepHref } from '../passage-links';

type Props = { page: PlanPage; step: PlanStep };

/** Opens any stage of `step`. A part that is being learned shows which stages are done. */
export function StageChips({ page, step }: Props): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useViewport();
  const currentIndex = step.masteryLevel === 'known' ? -1 : STAGES.indexOf(step.stage);

  return STAGES.map((stage, index) => {
    const isDone = step.kind === 'part' && index < currentIndex;
    return (
      <Chip
        key={stage}
        role="button"
        aria-checked={undefined}
        label={t(`memorize.stages.${stage}`)}
        symbol={isDone && !isCompact ? icons.check : undefined}
        color={isDone ? masteryColors.known : undefined}
        isSelected={index === currentIndex}
        onPress={() => router.navigate(getStepHref(page, step, stage))}
      />
    );
  });
}
