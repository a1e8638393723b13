import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/buttons/IconButton';
import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { BlurSurface } from '@/components/ui/layout/BlurSurface';
import { Row } from '@/components/ui/lists/Row';
import { icons, type IconSymbol } from '@/constants/icons';
import { colors, sizes, spacing } from '@/constants/theme';
import { useNavigate } from '@/hooks/navigation/use-navigate';

type Props = { label: string; symbol: IconSymbol; symbolColor: string; onDismiss?: () => void };

/** A line of text that opens the Backup screen. */
export function BackupLink({ label, symbol, symbolColor, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  return (
    <BlurSurface>
      <View style={styles.row}>
        <Row aria-label={label} onPress={() => navigate('/backup')} style={styles.link}>
          <Icon symbol={symbol} size={18} color={symbolColor} />
          <Text variant="footnote" color={colors.text} style={styles.label}>
            {label}
          </Text>
          {!onDismiss && (
            <View style={styles.chevron}>
              <Icon symbol={icons.chevronRight} size={13} color={colors.textSecondary} />
            </View>
          )}
        </Row>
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
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingRight: 0,
    paddingVertical: spacing.sm,
  },
  label: { flex: 1 },
  chevron: { width: sizes.touchTarget, alignItems: 'center' },
});
