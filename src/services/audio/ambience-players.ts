import type { AmbienceId } from '@/lib/ambience/catalog';
import { getVolume, listMixSounds } from '@/lib/ambience/mix';
import type { SoundVolumes } from '@/lib/ambience/volumes';

import { createPlayerHandle, type ErrorListener, type PlayerHandle } from './player-handle';
import { soundSources } from './sound-sources';

type AmbiencePlayers = {
  /** Keeps one looping player for each sound in `mix`, and releases the others. */
  setMix: (mix: SoundVolumes) => void;
};

/** Android gives each player a media session, so a headset can pause any loop: that calls `onPause`. */
export function createAmbiencePlayers(
  onPause: () => void,
  onError: ErrorListener,
): AmbiencePlayers {
  const handles = new Map<AmbienceId, PlayerHandle>();

  function startLoop(ambienceId: AmbienceId, volume: number): void {
    const handle = createPlayerHandle(soundSources[ambienceId], { onError, onPause });
    handles.set(ambienceId, handle);
    handle.player.loop = true;
    handle.player.volume = volume;
    handle.player.play();
  }

  return {
    setMix(mix) {
      for (const [ambienceId, handle] of handles) {
        if (ambienceId in mix) continue;
        handles.delete(ambienceId);
        handle.release();
      }
      for (const ambienceId of listMixSounds(mix)) {
        const handle = handles.get(ambienceId);
        const volume = getVolume(mix, ambienceId);
        if (handle) handle.player.volume = volume;
        else startLoop(ambienceId, volume);
      }
    },
  };
}
