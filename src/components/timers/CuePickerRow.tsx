import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { PickerRow } from '@/components/ui/PickerRow';
import { icons } from '@/constants/icons';
import { spacing } from '@/constants/theme';
import { useIsPro, useRequirePro } from '@/hooks/use-pro';
import { useRuntime } from '@/hooks/use-runtime';
import { useSetting, useUpdateSettings } from '@/hooks/use-settings';
import { CUE_IDS, type CueId } from '@/lib/sound/catalog';
import { isPremiumSound, resolveCueId } from '@/lib/sound/premium-sounds';
import type { TimerKind } from '@/lib/timer/timer-preferences';

import { buildSoundOptions } from './sound-options';
import { timerIcons } from './timer-icons';

type Props = { timerKind: TimerKind };

export function CuePickerRow({ timerKind }: Props): ReactNode {
  const { t } = useTranslation();
  const { audio } = useRuntime().services;
  const isPro = useIsPro();
  const requirePro = useRequirePro();
  const preferences = useSetting(timerKind);
  const updateSettings = useUpdateSettings();
  const selectedCueId = resolveCueId(preferences.cueId, isPro);

  function saveCue(cueId: CueId): void {
    updateSettings({ [timerKind]: { ...preferences, cueId } });
  }

  /** A locked cue plays too, so that the user hears what Pro adds. */
  function selectCue(cueId: CueId): void {
    audio.playCue(cueId);
    if (isPremiumSound(cueId)) requirePro('sound', () => saveCue(cueId));
    else saveCue(cueId);
  }

  return (
    <View style={styles.row}>
      <View style={styles.picker}>
        <PickerRow
          label={t(`sounds.cueLabels.${timerKind}`)}
          symbol={icons.bell}
          options={buildSoundOptions(CUE_IDS, isPro)}
          value={selectedCueId}
          onChange={selectCue}
        />
      </View>
      <IconButton
        symbol={timerIcons.speaker}
        label={t('sounds.previewCue')}
        variant="plain"
        onPress={() => audio.playCue(selectedCueId)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  picker: { flex: 1, marginRight: -spacing.md },
});
