import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PanelHeading } from '@/components/ui/content/PanelHeading';
import { ProgressBar } from '@/components/ui/feedback/ProgressBar';
import { BlurSurface } from '@/components/ui/layout/BlurSurface';
import { colors, moduleColors } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import type { ReadingGoal } from '@/lib/pacer/pacer-session';

type Props = { goal: ReadingGoal; fraction: number };

export function GoalPanel({ goal, fraction }: Props): ReactNode {
  const { t } = useTranslation();
  const isReached = fraction === 1;
  const title = t(isReached ? 'pacer.goal.reached' : 'pacer.goal.title');
  useAnnouncement(isReached ? title : undefined);

  return (
    <BlurSurface isPadded>
      <PanelHeading title={title} detail={t(`pacer.goal.values.${goal.unit}`, goal)} />
      <ProgressBar
        label={t('pacer.goal.title')}
        value={Math.floor(fraction * 100)}
        total={100}
        color={isReached ? colors.success : moduleColors.pacer}
        isContinuous
      />
    </BlurSurface>
  );
}
