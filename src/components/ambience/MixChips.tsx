import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/buttons/Chip';
import { icons } from '@/constants/icons';
import { spacing } from '@/constants/theme';
import { useIsPro, useRequirePro } from '@/hooks/pro/use-pro';
import { useMixerStore } from '@/hooks/timers/use-timer-stores';
import { getSelectedMix } from '@/lib/ambience/channels';
import { isPremiumMix, isSameMix } from '@/lib/ambience/mix';
import type { NamedMix } from '@/lib/ambience/named-mixes';

import { SaveMixChip } from './SaveMixChip';

type Props = { mixes: NamedMix[] };

export function MixChips({ mixes }: Props): ReactNode {
  const isPro = useIsPro();
  const requirePro = useRequirePro();
  const playMix = useMixerStore((state) => state.playMix);
  const channels = useMixerStore((state) => state.channels);

  function renderMix({ id, name, volumes }: NamedMix): ReactNode {
    const isLocked = !isPro && isPremiumMix(volumes);
    return (
      <Chip
        key={id}
        label={name}
        symbol={isLocked ? icons.lock : undefined}
        isSelected={isSameMix(volumes, channels.user.mix)}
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
      <SaveMixChip mix={getSelectedMix(channels)} existingMixes={mixes} />
      {mixes.map(renderMix)}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginVertical: -spacing.xs },
  chips: { gap: spacing.sm },
});
