const TICK_INTERVAL_MS = 500;

export function createFakeAudio(clock) {
  const listeners = new Set();
  const idleListeners = new Set();
  const audio = {
    playedCueIds: [],
    playedClipUris: [],
    /** The clip that is playing, as `{ uri, onEnd }`. */
    clip: null,
    playback: null,
    playCue: (cueId) => audio.playedCueIds.push(cueId),
    playClip(uri, onEnd) {
      audio.endClip();
      const clip = { uri, onEnd };
      audio.clip = clip;
      audio.playedClipUris.push(uri);
      return () => {
        if (audio.clip === clip) audio.endClip();
      };
    },
    /** Ends the playing clip with a `ClipResult`. */
    endClip(result = { type: 'ended' }) {
      const { clip } = audio;
      audio.clip = null;
      clip?.onEnd(result);
    },
    setPlayback(playback) {
      const hasStopped = audio.playback?.isPlaying && !playback?.isPlaying;
      audio.playback = playback;
      if (hasStopped) idleListeners.forEach((listener) => listener());
    },
    subscribeToIdle(listener) {
      idleListeners.add(listener);
      return () => idleListeners.delete(listener);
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
