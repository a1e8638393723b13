import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ScalePressable } from '@/components/ui/buttons/ScalePressable';
import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { BlurSurface } from '@/components/ui/layout/BlurSurface';
import { Grid } from '@/components/ui/layout/Grid';
import { icons } from '@/constants/icons';
import { colors, moduleColors, radii, spacing } from '@/constants/theme';
import { useViewport } from '@/hooks/ui/use-viewport';

const SECTION_ICONS = { tea: icons.leaf, beans: icons.bag, log: icons.history, guides: icons.book };
const SECTIONS = ['tea', 'beans', 'log', 'guides'] as const;

export function SectionLinks(): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useViewport();
  return (
    <Grid columnCount={isLargeText ? 2 : SECTIONS.length}>
      {SECTIONS.map((section) => (
        <ScalePressable
          key={section}
          aria-label={t(`brew.${section}.title`)}
          onPress={() => router.navigate(`/brew/${section}`)}
        >
          <BlurSurface radius={radii.control} style={styles.tile}>
            <Icon symbol={SECTION_ICONS[section]} color={moduleColors.brew} />
            <Text variant="caption" color={colors.text}>
              {t(`brew.${section}.title`)}
            </Text>
          </BlurSurface>
        </ScalePressable>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', gap: spacing.xxs, paddingVertical: spacing.sm },
});
