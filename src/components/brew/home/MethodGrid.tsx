import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScalePressable } from '@/components/ui/buttons/ScalePressable';
import { Text } from '@/components/ui/content/Text';
import { BlurSurface } from '@/components/ui/layout/BlurSurface';
import { Grid } from '@/components/ui/layout/Grid';
import { SectionCaption } from '@/components/ui/lists/SectionCaption';
import { spacing } from '@/constants/theme';
import { useViewport } from '@/hooks/ui/use-viewport';
import { BREW_METHODS } from '@/lib/brew/methods';

import { BrewerDrawing } from '../drawings/BrewerDrawing';

export function MethodGrid(): ReactNode {
  const { t } = useTranslation();
  const { isCompact, isLargeText, isTablet } = useViewport();
  const columnCount = isTablet ? 4 : 2;
  const phoneDrawingSize = isCompact ? 72 : 88;

  return (
    <View>
      <SectionCaption title={t('brew.home.methods')} />
      <Grid columnCount={isLargeText ? columnCount / 2 : columnCount}>
        {BREW_METHODS.map(({ id, name, flavor }) => (
          <ScalePressable
            key={id}
            aria-label={`${name}, ${flavor}`}
            onPress={() => router.navigate(`/brew/${id}`)}
            style={styles.pressable}
          >
            <BlurSurface style={styles.tile}>
              <BrewerDrawing methodId={id} size={isTablet ? 128 : phoneDrawingSize} />
              <Text variant="bodyStrong" isCentered style={styles.name}>
                {name}
              </Text>
              <Text variant="footnote" isCentered>
                {flavor}
              </Text>
            </BlurSurface>
          </ScalePressable>
        ))}
      </Grid>
    </View>
  );
}

const styles = StyleSheet.create({
  pressable: { flexGrow: 1 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.xs,
    gap: spacing.xxs,
  },
  name: { marginTop: spacing.xs },
});
