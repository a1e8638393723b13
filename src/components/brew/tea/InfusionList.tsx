import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListSection } from '@/components/ui/lists/ListSection';
import { formatSeconds } from '@/i18n/brew-text';
import { listInfusions } from '@/lib/brew/tea';
import type { TeaPlan } from '@/lib/brew/tea-plan';
import { formatElapsed } from '@/lib/time/format-duration';
import type { StepTimer } from '@/lib/timer/step-timer';
import { getTotalMs } from '@/lib/timer/timeline';

import { StepRow } from '../timer/StepRow';

type Props = { timer: StepTimer<TeaPlan> };

/** The current infusion shows its duration with the seconds that were added or removed. */
export function InfusionList({ timer: { plan, timeline } }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <ListSection>
      {listInfusions(plan).map(({ number, durationSec }, index) => (
        <StepRow
          key={index}
          label={number === null ? t('brew.tea.rinse') : t('brew.tea.infusion', { number })}
          value={
            index === plan.infusionIndex
              ? formatElapsed(getTotalMs(timeline))
              : formatSeconds(durationSec)
          }
          index={index}
          currentIndex={plan.infusionIndex}
        />
      ))}
    </ListSection>
  );
}
