import type { Option } from '@/components/ui/inputs/OptionPicker';
import { i18n } from '@/i18n/i18n';
import type { AmbienceId, CueId } from '@/lib/ambience/catalog';
import { isPremiumMix } from '@/lib/ambience/mix';
import type { NamedMix } from '@/lib/ambience/named-mixes';
import { isPremiumSound } from '@/lib/ambience/premium-sounds';

/** A native picker shows text only, so the label of a locked option names Pro. */
function getOptionLabel(name: string, isLocked: boolean): string {
  return isLocked ? i18n.t('sounds.lockedName', { name }) : name;
}

function getSoundName(soundId: AmbienceId | CueId): string {
  return i18n.t(`sounds.names.${soundId}`);
}

export function buildSoundOptions<SoundId extends AmbienceId | CueId>(
  soundIds: readonly SoundId[],
  isPro: boolean,
): Option<SoundId>[] {
  return soundIds.map((soundId) => ({
    label: getOptionLabel(getSoundName(soundId), !isPro && isPremiumSound(soundId)),
    value: soundId,
  }));
}

export function buildMixOptions(mixes: NamedMix[], isPro: boolean): Option<string>[] {
  return mixes.map(({ id, name, volumes }) => ({
    label: getOptionLabel(i18n.t('sounds.mixName', { name }), !isPro && isPremiumMix(volumes)),
    value: id,
  }));
}
