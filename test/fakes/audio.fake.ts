const TICK_INTERVAL_MS = 500;

export function createFakeAudio(clock) {
  const listeners = new Set();
  const audio = {
    playedCueIds: [],
    playback: null,
    playCue: (cueId) => audio.playedCueIds.push(cueId),
    setPlayback(playback) {
      audio.playback = playback;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    /** Emits a `PlaybackEvent`. `paused` and `resumed` simulate a call or a lock-screen button. */
    emitEvent: (type, error?) => listeners.forEach((listener) => listener({ type, error })),
    /** Advances `clock` and emits ticks during playback, without firing any JavaScript timer. */
    advancePlayback(durationMs) {
      for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= TICK_INTERVAL_MS) {
        clock.advance(Math.min(TICK_INTERVAL_MS, remainingMs));
        if (audio.playback?.isPlaying) audio.emitEvent('tick');
      }
    },
  };
  return audio;
}
