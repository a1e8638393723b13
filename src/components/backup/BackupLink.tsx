import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/buttons/IconButton';
import { Pressable } from '@/components/ui/buttons/Pressable';
import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { BlurSurface } from '@/components/ui/layout/BlurSurface';
import { icons, type IconSymbol } from '@/constants/icons';
import { colors, sizes, spacing } from '@/constants/theme';

type Props = { label: string; symbol: IconSymbol; symbolColor: string; onDismiss?: () => void };

/** A line of text that opens the Backup screen. */
export function BackupLink({ label, symbol, symbolColor, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <BlurSurface>
      <View style={styles.row}>
        <Pressable
          role="button"
          aria-label={label}
          onPress={() => router.push('/backup')}
          style={({ pressed }) => [styles.link, pressed && styles.pressed]}
        >
          <Icon symbol={symbol} size={18} color={symbolColor} />
          <Text variant="footnote" color={colors.text} style={styles.label}>
            {label}
          </Text>
          {!onDismiss && (
            <View style={styles.chevron}>
              <Icon symbol={icons.chevronRight} size={13} color={colors.textSecondary} />
            </View>
          )}
        </Pressable>
        {onDismiss && (
          <IconButton
            variant="plain"
            symbol={icons.close}
            iconSize={14}
            label={t('backup.suggestion.dismiss')}
            onPress={onDismiss}
          />
        )}
      </View>
    </BlurSurface>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.sm,
  },
  pressed: { backgroundColor: colors.fill },
  label: { flex: 1 },
  chevron: { width: sizes.touchTarget, alignItems: 'center' },
});
