import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProBadge } from '@/components/pro/ProBadge';
import { ScalePressable } from '@/components/ui/buttons/ScalePressable';
import { Icon } from '@/components/ui/content/Icon';
import { IconBadge } from '@/components/ui/content/IconBadge';
import { Text } from '@/components/ui/content/Text';
import { BlurSurface } from '@/components/ui/layout/BlurSurface';
import { icons, moduleIcons } from '@/constants/icons';
import { colors, moduleColors, spacing } from '@/constants/theme';
import type { ModuleId } from '@/lib/settings/settings';

export type TileLayoutProps = { isWide: boolean };

type Props = TileLayoutProps & {
  moduleId: ModuleId;
  caption: string;
  isLocked?: boolean;
  onPress: () => void;
};

export function ModuleTile({ moduleId, caption, isWide, isLocked, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const title = t(`common.modules.${moduleId}`);
  const label = [title, caption, isLocked && t('common.pro')].filter(Boolean).join(', ');

  return (
    <ScalePressable aria-label={label} onPress={onPress} style={styles.pressable}>
      <BlurSurface isPadded style={isWide ? styles.wideTile : styles.squareTile}>
        <IconBadge symbol={moduleIcons[moduleId]} color={moduleColors[moduleId]} />
        <View style={[styles.labels, isWide && styles.wideLabels]}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="footnote" numberOfLines={2}>
            {caption}
          </Text>
        </View>
        {isLocked && (
          <View style={!isWide && styles.cornerBadge}>
            <ProBadge />
          </View>
        )}
        {isWide && !isLocked && (
          <Icon symbol={icons.chevronRight} size={13} color={colors.textSecondary} />
        )}
      </BlurSurface>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  pressable: { flexGrow: 1 },
  squareTile: { flexGrow: 1, gap: spacing.lg },
  wideTile: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
  labels: { gap: spacing.xxs },
  wideLabels: { flex: 1 },
  cornerBadge: { position: 'absolute', top: spacing.lg, right: spacing.md },
});
