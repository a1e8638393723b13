import type { ReactNode } from 'react';

import { ListSection } from '@/components/ui/ListSection';
import type { TimerKind } from '@/lib/timer/timer-preferences';

import { AmbiencePickerRow } from './AmbiencePickerRow';
import { CuePickerRow } from './CuePickerRow';

type Props = { timerKind: TimerKind; isTimerActive?: boolean };

export function TimerSoundSection({ timerKind, isTimerActive = false }: Props): ReactNode {
  return (
    <ListSection>
      <CuePickerRow timerKind={timerKind} />
      <AmbiencePickerRow timerKind={timerKind} isTimerActive={isTimerActive} />
    </ListSection>
  );
}
