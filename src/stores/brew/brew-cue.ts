import type { CueId } from '@/lib/ambience/catalog';

import type { CoreRuntime } from '../core-runtime';

/** Returns `undefined` while the cue is switched off. */
export function getBrewCueId({ settingsStore }: CoreRuntime): CueId | undefined {
  return settingsStore.getState().settings.brew.isCueEnabled ? 'chime' : undefined;
}
