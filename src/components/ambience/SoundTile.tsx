import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProBadge } from '@/components/pro/ProBadge';
import { ScalePressable } from '@/components/ui/buttons/ScalePressable';
import { IconBadge } from '@/components/ui/content/IconBadge';
import { Text } from '@/components/ui/content/Text';
import { SwitchIndicator } from '@/components/ui/inputs/SwitchIndicator';
import { BlurSurface } from '@/components/ui/layout/BlurSurface';
import { ambienceIcons } from '@/constants/icons';
import { applyOpacity, colors, moduleColors, spacing } from '@/constants/theme';
import { useIsPro, useRequirePro } from '@/hooks/pro/use-pro';
import { useMixerStore, useSelectedSounds } from '@/hooks/timers/use-timer-stores';
import { useViewport } from '@/hooks/ui/use-viewport';
import type { AmbienceId } from '@/lib/ambience/catalog';
import { isPremiumSound } from '@/lib/ambience/premium-sounds';

import { VolumeSlider } from './VolumeSlider';

type Props = { ambienceId: AmbienceId };

export function SoundTile({ ambienceId }: Props): ReactNode {
  const { t } = useTranslation();
  const padding = useViewport().isCompact ? spacing.md : spacing.lg;
  const requirePro = useRequirePro();
  const isLocked = !useIsPro() && isPremiumSound(ambienceId);
  const isOn = useSelectedSounds().includes(ambienceId);
  const enableSound = useMixerStore((state) => state.enableSound);
  const disableSound = useMixerStore((state) => state.disableSound);
  const name = t(`sounds.names.${ambienceId}`);

  function toggleSound(): void {
    if (isLocked) requirePro('sound', () => enableSound(ambienceId));
    else if (isOn) disableSound(ambienceId);
    else enableSound(ambienceId);
  }

  return (
    <BlurSurface style={[styles.tile, { paddingHorizontal: padding }, isOn && styles.activeTile]}>
      <ScalePressable
        role={isLocked ? 'button' : 'switch'}
        aria-label={isLocked ? t('sounds.lockedName', { name }) : name}
        aria-checked={isLocked ? undefined : isOn}
        onPress={toggleSound}
        style={[styles.toggle, { paddingTop: padding }]}
      >
        <View style={styles.topRow}>
          <IconBadge
            symbol={ambienceIcons[ambienceId]}
            color={isOn ? moduleColors.ambience : colors.textSecondary}
          />
          {isLocked ? <ProBadge /> : <SwitchIndicator isOn={isOn} />}
        </View>
        <Text variant="button" color={colors.text}>
          {name}
        </Text>
      </ScalePressable>
      <VolumeSlider ambienceId={ambienceId} isDisabled={!isOn} />
    </BlurSurface>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  activeTile: { borderColor: applyOpacity(moduleColors.ambience, 0.6) },
  toggle: { flexGrow: 1, gap: spacing.md, marginBottom: -spacing.xs },
  topRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
