/** Why playback is suspended: by the user in the app, by the system, or by an audio failure. */
export type PausedStatus = 'paused' | 'interrupted' | 'failed';

export type PlaybackStatus = 'stopped' | 'playing' | PausedStatus;
