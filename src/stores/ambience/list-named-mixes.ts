import { listSoundMixes } from '@/db/ambience/sound-mixes';
import type { Database } from '@/db/database';
import { i18n } from '@/i18n/i18n';
import { getDistinctName, PRESET_MIXES, type NamedMix } from '@/lib/ambience/named-mixes';

/** Returns the saved mixes, then the presets. Equal names, which version 1 allowed, are numbered. */
export function listNamedMixes(database: Database): NamedMix[] {
  const savedMixes = listSoundMixes(database).map((mix) => ({ ...mix, isPreset: false }));
  const presetMixes = PRESET_MIXES.map((mix) => ({
    ...mix,
    name: i18n.t(`ambience.presets.${mix.id}`),
    isPreset: true,
  }));
  const namedMixes: NamedMix[] = [];
  for (const mix of [...savedMixes, ...presetMixes]) {
    namedMixes.push({ ...mix, name: getDistinctName(mix.name, namedMixes) });
  }
  return namedMixes;
}
