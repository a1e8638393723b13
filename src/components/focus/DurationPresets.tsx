import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { spacing } from '@/constants/theme';
import { useViewport } from '@/hooks/use-viewport';

const PRESET_MINUTES = [15, 25, 50, 90];

type Props = { selectedMin: number | null; onSelect: (minutes: number) => void };

export function DurationPresets({ selectedMin, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useViewport();

  return (
    <View role="radiogroup" aria-label={t('focus.setup.presets')} style={styles.presets}>
      {PRESET_MINUTES.map((minutes) => (
        <Chip
          key={minutes}
          label={isCompact ? String(minutes) : t('focus.minutes', { minutes })}
          isSelected={minutes === selectedMin}
          onPress={() => onSelect(minutes)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  presets: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
});
