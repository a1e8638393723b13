import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/buttons/Chip';
import { icons } from '@/constants/icons';
import { spacing } from '@/constants/theme';
import type { Autoplay } from '@/hooks/study/use-autoplay';

type Props = { autoplay: Autoplay };

/** Pauses and resumes autoplay. It renders nothing while autoplay is off. */
export function AutoplayChip({
  autoplay: { intervalSec, isPaused, togglePause },
}: Props): ReactNode {
  const { t } = useTranslation();
  if (intervalSec === null) return null;
  return (
    <View style={styles.row}>
      <Chip
        label={t(isPaused ? 'study.autoplay.resume' : 'study.autoplay.pause')}
        symbol={isPaused ? icons.play : icons.pause}
        onPress={togglePause}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'center', marginTop: spacing.sm } });
