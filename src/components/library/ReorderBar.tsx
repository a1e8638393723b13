import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/buttons/IconButton';
import { Text } from '@/components/ui/content/Text';
import { BlurSurface } from '@/components/ui/layout/BlurSurface';
import { reorderIcons } from '@/constants/icons';
import { radii, spacing } from '@/constants/theme';
import { REORDER_DIRECTIONS, type ReorderDirection } from '@/lib/library/reorder-ids';

type Props = { isDisabled?: boolean; onReorder: (direction: ReorderDirection) => void };

/** Moves the selected rows. The buttons are outside the list, so they stay in position. */
export function ReorderBar({ isDisabled, onReorder }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <BlurSurface radius={radii.control} style={styles.bar}>
      <Text variant="button">{t('library.reorder.label')}</Text>
      <View style={styles.buttons}>
        {REORDER_DIRECTIONS.map((direction) => (
          <IconButton
            key={direction}
            variant="plain"
            symbol={reorderIcons[direction]}
            label={t(`library.reorder.${direction}`)}
            isDisabled={isDisabled}
            isRepeatable
            onPress={() => onReorder(direction)}
          />
        ))}
      </View>
    </BlurSurface>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.xs,
    paddingLeft: spacing.lg,
  },
  buttons: { flexDirection: 'row', gap: spacing.xs },
});
