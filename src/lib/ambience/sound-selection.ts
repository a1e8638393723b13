import type { SessionTimerKind } from '@/lib/timer/timer-preferences';

import { AMBIENCE_IDS, type AmbienceId } from './catalog';

type SoundOwner = SessionTimerKind | 'user';

/** A request for a sound. The sound stays on while any owner requests it. */
export type SoundSelection = { ambienceId: AmbienceId; owner: SoundOwner };

/** Returns the distinct sounds of `selections` in catalog order. */
export function listSelectedSounds(selections: SoundSelection[]): AmbienceId[] {
  return AMBIENCE_IDS.filter((ambienceId) =>
    selections.some((selection) => selection.ambienceId === ambienceId),
  );
}
