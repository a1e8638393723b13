import type { CueId } from '@/lib/ambience/catalog';
import type { SoundVolumes } from '@/lib/ambience/volumes';

export type LockScreenMetadata = { title: string; artist: string };

/** The requested state of background playback. */
export type Playback = {
  isPlaying: boolean;
  /** Takes audio focus, which pauses other apps and lets a call pause this one. */
  isExclusive: boolean;
  /** The loops to play and their volumes. */
  mix: SoundVolumes;
  metadata: LockScreenMetadata;
};

/**
 * `tick` arrives about twice a second during playback, also while the screen is locked. `paused`
 * and `resumed` report only external transitions, such as a call or a lock-screen button.
 */
export type PlaybackEvent =
  { type: 'tick' | 'paused' | 'resumed' } | { type: 'failed'; error: unknown };

export type PlaybackListener = (event: PlaybackEvent) => void;

/** `ended` also covers a clip that was stopped, replaced or interrupted. */
export type ClipResult = { type: 'ended' } | { type: 'failed'; error: unknown };

/** No method throws. Any failure but a clip's ends playback and emits `failed`. */
export type AudioService = {
  /** Plays `cueId` once without interrupting other apps' audio. */
  playCue: (cueId: CueId) => void;
  /**
   * Plays the file at `uri` once, over any playback and in place of the previous clip. Calls `onEnd`
   * exactly once, and returns the function that stops the clip.
   */
  playClip: (uri: string, onEnd: (result: ClipResult) => void) => () => void;
  /** `null` releases the players and removes the lock-screen controls. */
  setPlayback: (playback: Playback | null) => void;
  /** Returns the function that unsubscribes `listener`. */
  subscribe: (listener: PlaybackListener) => () => void;
  /** Calls `listener` whenever playback pauses or ends, for any reason. */
  subscribeToIdle: (listener: () => void) => () => void;
};
