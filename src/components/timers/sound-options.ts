import type { Option } from '@/components/ui/inputs/OptionPicker';
import { i18n } from '@/i18n/i18n';
import type { AmbienceId, CueId } from '@/lib/ambience/catalog';
import { isPremiumSound } from '@/lib/ambience/premium-sounds';

/** A native picker shows text only, so the label of a locked sound names Pro. */
export function buildSoundOptions<SoundId extends AmbienceId | CueId>(
  soundIds: readonly SoundId[],
  isPro: boolean,
): Option<SoundId>[] {
  return soundIds.map((soundId) => ({ label: getOptionLabel(soundId, isPro), value: soundId }));
}

function getOptionLabel(soundId: AmbienceId | CueId, isPro: boolean): string {
  const name = i18n.t(`sounds.names.${soundId}`);
  return isPremiumSound(soundId) && !isPro ? i18n.t('sounds.lockedName', { name }) : name;
}
