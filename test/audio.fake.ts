// SKELETON
export function createFakeAudio(clock) {
  const playedCueIds = [];
  return { playedCueIds, playCue: (cueId) => playedCueIds.push(cueId) };
}
