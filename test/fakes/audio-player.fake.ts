const PLAYER_METHODS = [
  'play',
  'pause',
  'remove',
  'release',
  'setActiveForLockScreen',
  'updateLockScreenMetadata',
  'clearLockScreenControls',
];

/** An expo-audio `AudioPlayer` that records its calls and emits statuses on request. */
export function createFakeAudioPlayer() {
  const listeners = new Set();
  const player = {
    paused: true,
    calledMethods: [],
    addListener(_, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emitStatus: (status) =>
      listeners.forEach((listener) => listener({ currentTime: 5, ...status })),
    /** Changes the native state and reports it. */
    emitTransition(timeControlStatus) {
      player.paused = timeControlStatus === 'paused';
      player.emitStatus({ timeControlStatus });
    },
  };
  for (const methodName of PLAYER_METHODS) {
    player[methodName] = jest.fn(() => player.calledMethods.push(methodName));
  }
  return player;
}
