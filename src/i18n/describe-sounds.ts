import type { AmbienceId } from '@/lib/ambience/catalog';

import { i18n } from './i18n';

/** Names `ambienceIds` in one phrase, such as "Fireplace and rain" or "Fireplace and 2 more". */
export function describeSounds(ambienceIds: AmbienceId[]): string {
  const [first = '', second] = ambienceIds.map((ambienceId) =>
    i18n.t(`sounds.names.${ambienceId}`),
  );
  if (second === undefined) return first;
  if (ambienceIds.length === 2)
    return i18n.t('sounds.pair', { first, second: second.toLowerCase() });
  return i18n.t('sounds.several', { first, otherCount: ambienceIds.length - 1 });
}
