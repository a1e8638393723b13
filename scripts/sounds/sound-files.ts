import path from 'node:path';

import { AMBIENCE_IDS, CUE_IDS, type AmbienceId, type CueId } from '@/lib/ambience/catalog';

type SoundSelection = { ambienceIds: AmbienceId[]; cueIds: CueId[]; hasSilence: boolean };

const SOUNDS_DIRECTORY = path.join(__dirname, '../../assets/sounds');

export const SILENCE_ID = 'silence';
export const SILENCE_PATH = path.join(SOUNDS_DIRECTORY, `${SILENCE_ID}.wav`);

export function getAmbiencePath(id: AmbienceId): string {
  return path.join(SOUNDS_DIRECTORY, 'ambience', `${id}.m4a`);
}

export function getCuePath(id: CueId): string {
  return path.join(SOUNDS_DIRECTORY, 'cues', `${id}.wav`);
}

/** Groups the command line's `ids` by kind. An empty list selects every sound. */
export function selectSounds(ids: readonly string[]): SoundSelection {
  const knownIds: string[] = [...AMBIENCE_IDS, ...CUE_IDS, SILENCE_ID];
  const unknownId = ids.find((id) => !knownIds.includes(id));
  if (unknownId !== undefined) {
    throw new RangeError(`id must be one of ${knownIds.join(', ')}; received "${unknownId}"`);
  }
  const isSelected = (id: string): boolean => ids.length === 0 || ids.includes(id);
  return {
    ambienceIds: AMBIENCE_IDS.filter(isSelected),
    cueIds: CUE_IDS.filter(isSelected),
    hasSilence: isSelected(SILENCE_ID),
  };
}
