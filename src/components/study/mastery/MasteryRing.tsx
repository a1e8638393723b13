import type { ReactNode } from 'react';

import { ProgressRing } from '@/components/ui/feedback/ProgressRing';
import { masteryColors } from '@/constants/theme';
import { sumMasteryCounts, type MasteryCounts } from '@/lib/study/mastery';

type Props = { counts: MasteryCounts; diameter: number; children: ReactNode };

/** Draws the known share in green, then the learning share in amber, around a readout. */
export function MasteryRing({ counts, diameter, children }: Props): ReactNode {
  const total = Math.max(1, sumMasteryCounts(counts));
  return (
    <ProgressRing
      isInline
      diameter={diameter}
      color={masteryColors.known}
      progress={counts.known / total}
      secondaryProgress={counts.learning / total}
    >
      {children}
    </ProgressRing>
  );
}
