import type { StoreApi } from 'zustand/vanilla';

import type { ReadingSession } from '@/db/pacer/reading-sessions';
import type { PausedStatus, PlaybackStatus } from '@/lib/ambience/channels';
import type { PacerSession, ReadingGoal } from '@/lib/pacer/pacer-session';
import type { PacerPlan } from '@/lib/timer/pacer';

export type PacerState = {
  /** `restored` is a paused session from a process that was killed. */
  status: PlaybackStatus | 'restored';
  session: PacerSession | null;
  /** The cues of `session` that have been handled. */
  cueCount: number;
  /** The saved session, until its summary is dismissed. */
  result: ReadingSession | null;
  startPacer: (plan: PacerPlan & { bookId?: string; goal?: ReadingGoal }) => void;
  pausePacer: (status?: PausedStatus) => void;
  resumePacer: () => void;
  /** Makes `page` the expected page, from which later cues count. Returns whether it was saved. */
  correctPage: (page: number) => boolean;
  /** Lengthens (1) or shortens (-1) the time between cues by one step. */
  adjustCueInterval: (direction: 1 | -1) => void;
  /** Saves the session. When the write fails, the session stays paused. */
  stopPacer: () => void;
  saveActualPage: (actualPage: number) => boolean;
  dismissResult: () => void;
  handleTick: () => void;
};

export type PacerStore = StoreApi<PacerState>;
