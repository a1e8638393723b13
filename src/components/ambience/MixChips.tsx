import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/buttons/Chip';
import { icons } from '@/constants/icons';
import { spacing } from '@/constants/theme';
import type { SoundMix } from '@/db/ambience/sound-mixes';
import { useIsPro, useRequirePro } from '@/hooks/pro/use-pro';
import { useMixerStore, useSelectedSounds } from '@/hooks/timers/use-timer-stores';
import { buildMix, isSameMix, listMixSounds } from '@/lib/ambience/mix';
import { isPremiumSound } from '@/lib/ambience/premium-sounds';

import { SaveMixChip } from './SaveMixChip';

type Props = { savedMixes: SoundMix[] };

export function MixChips({ savedMixes }: Props): ReactNode {
  const isPro = useIsPro();
  const requirePro = useRequirePro();
  const playMix = useMixerStore((state) => state.playMix);
  const currentVolumes = useMixerStore((state) => state.volumes);
  const currentMix = buildMix(useSelectedSounds(), currentVolumes);

  function renderMix({ id, name, volumes }: SoundMix): ReactNode {
    const isLocked = !isPro && listMixSounds(volumes).some(isPremiumSound);
    return (
      <Chip
        key={id}
        label={name}
        symbol={isLocked ? icons.lock : undefined}
        isSelected={isSameMix(volumes, currentMix)}
        onPress={() => (isLocked ? requirePro('sound', () => playMix(volumes)) : playMix(volumes))}
      />
    );
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      <SaveMixChip mix={currentMix} savedMixCount={savedMixes.length} />
      {savedMixes.map(renderMix)}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginVertical: -spacing.xs },
  chips: { gap: spacing.sm },
});
