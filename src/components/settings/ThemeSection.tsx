import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { CheckIndicator } from '@/components/ui/inputs/CheckIndicator';
import { Divider } from '@/components/ui/lists/Divider';
import { ListRow } from '@/components/ui/lists/ListRow';
import { ListSection } from '@/components/ui/lists/ListSection';
import { palettes } from '@/constants/palettes';
import { scenes } from '@/constants/scenes';
import { radii, spacing } from '@/constants/theme';
import { useSetting, useUpdateSettings } from '@/hooks/settings/use-settings';
import { useViewport } from '@/hooks/ui/use-viewport';
import { PALETTE_IDS, SCENE_IDS } from '@/lib/settings/settings';

import { PaletteSwatch } from './PaletteSwatch';
import { ThemeOption } from './ThemeOption';

const LARGE_TEXT_COLUMN_COUNT = 2;

export function ThemeSection(): ReactNode {
  const { t } = useTranslation();
  const { isTablet, isLargeText } = useViewport();
  const selectedThemeId = useSetting('themeId');
  const selectedPaletteId = useSetting('paletteId');
  const updateSettings = useUpdateSettings();
  const paletteColumnCount = isTablet ? PALETTE_IDS.length : 3;

  return (
    <ListSection title={t('settings.theme.title')}>
      <View role="radiogroup" aria-label={t('settings.theme.scene')}>
        <View style={styles.options}>
          {SCENE_IDS.map((sceneId) => (
            <ThemeOption
              key={sceneId}
              label={t(`settings.theme.scenes.${sceneId}`)}
              isSelected={sceneId === selectedThemeId}
              onSelect={() => updateSettings({ themeId: sceneId })}
              columnCount={isLargeText ? LARGE_TEXT_COLUMN_COUNT : SCENE_IDS.length}
              ringStyle={styles.sceneRing}
            >
              <Image source={scenes[sceneId].thumbnail} style={styles.thumbnail} />
            </ThemeOption>
          ))}
        </View>
        <Divider />
        <ListRow
          role="radio"
          aria-checked={selectedThemeId === 'plain'}
          title={t('settings.theme.plain')}
          subtitle={t('settings.theme.plainHint')}
          trailing={<CheckIndicator isChecked={selectedThemeId === 'plain'} />}
          hasChevron={false}
          onPress={() => updateSettings({ themeId: 'plain' })}
        />
      </View>
      <View role="radiogroup" aria-label={t('settings.theme.palette')} style={styles.options}>
        {PALETTE_IDS.map((paletteId) => (
          <ThemeOption
            key={paletteId}
            label={t(`settings.theme.palettes.${paletteId}`)}
            isSelected={paletteId === selectedPaletteId}
            onSelect={() => updateSettings({ paletteId })}
            columnCount={isLargeText ? LARGE_TEXT_COLUMN_COUNT : paletteColumnCount}
            ringStyle={styles.paletteRing}
          >
            <PaletteSwatch palette={palettes[paletteId]} />
          </ThemeOption>
        ))}
      </View>
    </ListSection>
  );
}

const styles = StyleSheet.create({
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
  },
  sceneRing: { alignSelf: 'stretch', aspectRatio: 0.85, borderRadius: radii.control + spacing.xs },
  thumbnail: { width: '100%', height: '100%', borderRadius: radii.control },
  paletteRing: { borderRadius: radii.pill },
});
