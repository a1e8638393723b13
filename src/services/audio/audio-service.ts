import type { CueId } from '@/lib/sound/catalog';

export type AudioService = {
  /** Plays `cueId` once without interrupting other apps' audio. */
  playCue: (cueId: CueId) => void;
};
