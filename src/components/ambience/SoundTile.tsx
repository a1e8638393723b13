import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GradientDrawing } from '@/components/timers/artwork/GradientDrawing';
import { ScalePressable } from '@/components/ui/buttons/ScalePressable';
import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { SwitchIndicator } from '@/components/ui/inputs/SwitchIndicator';
import { icons } from '@/constants/icons';
import { applyOpacity, colors, moduleColors, radii, spacing } from '@/constants/theme';
import { useIsPro, useRequirePro } from '@/hooks/pro/use-pro';
import { useMixerStore } from '@/hooks/timers/use-timer-stores';
import { useViewport } from '@/hooks/ui/use-viewport';
import type { AmbienceId } from '@/lib/ambience/catalog';
import { getSelectedMix } from '@/lib/ambience/channels';
import { isPremiumSound } from '@/lib/ambience/premium-sounds';

import { SCENE_VIEW_BOX } from './artwork/scene-parts';
import { SOUND_SCENES } from './artwork/sound-scenes';
import { VolumeSlider } from './VolumeSlider';

const LABEL_ROW_HEIGHT = 50;

type Props = { ambienceId: AmbienceId; height: number };

export function SoundTile({ ambienceId, height }: Props): ReactNode {
  const { t } = useTranslation();
  const { isCompact, isLargeText } = useViewport();
  const requirePro = useRequirePro();
  const isLocked = !useIsPro() && isPremiumSound(ambienceId);
  const isOn = useMixerStore((state) => ambienceId in getSelectedMix(state.channels));
  const enableSound = useMixerStore((state) => state.enableSound);
  const disableSound = useMixerStore((state) => state.disableSound);
  const name = t(`sounds.names.${ambienceId}`);

  function toggleSound(): void {
    if (isLocked) requirePro('sound', () => enableSound(ambienceId));
    else if (isOn) disableSound(ambienceId);
    else enableSound(ambienceId);
  }

  return (
    <View>
      <ScalePressable
        role={isLocked ? 'button' : 'switch'}
        aria-label={isLocked ? t('sounds.lockedName', { name }) : name}
        aria-checked={isLocked ? undefined : isOn}
        onPress={toggleSound}
        style={[styles.tile, { height }]}
      >
        <GradientDrawing viewBox={SCENE_VIEW_BOX} {...SOUND_SCENES[ambienceId]} />
        <View style={[styles.frame, isOn ? styles.activeFrame : styles.dimmedFrame]} />
        <View style={styles.labelRow}>
          <Text
            variant={isCompact ? 'caption' : 'button'}
            color={colors.text}
            maxFontSizeMultiplier={isLargeText ? 1.75 : 1}
            style={styles.name}
          >
            {name}
          </Text>
          {isLocked ? <Icon symbol={icons.lock} size={18} /> : <SwitchIndicator isOn={isOn} />}
        </View>
      </ScalePressable>
      {/* The slider sits above the switch, so that the switch never moves under the finger. */}
      {isOn && (
        <View style={styles.slider}>
          <VolumeSlider ambienceId={ambienceId} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { justifyContent: 'flex-end', borderRadius: radii.panel, overflow: 'hidden' },
  frame: { ...StyleSheet.absoluteFill, borderRadius: radii.panel },
  activeFrame: { borderWidth: 2, borderColor: moduleColors.ambience },
  dimmedFrame: {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: applyOpacity(colors.shadow, 0.22),
  },
  labelRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    height: LABEL_ROW_HEIGHT,
    paddingHorizontal: spacing.md,
  },
  name: { flex: 1 },
  slider: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: LABEL_ROW_HEIGHT - spacing.md,
  },
});
