import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/content/Text';
import { Grid } from '@/components/ui/layout/Grid';
import { ListRow } from '@/components/ui/lists/ListRow';
import { ListSection } from '@/components/ui/lists/ListSection';
import { icons } from '@/constants/icons';
import { moduleColors, spacing } from '@/constants/theme';
import { useViewport } from '@/hooks/ui/use-viewport';

const TOPICS = ['questions', 'terms', 'outlines', 'verses'] as const;

type Props = { onLoadExample: () => void; onPickFile: () => void };

/** Shows the accepted kinds of notes in place of an empty preview. */
export function FormatGuide({ onLoadExample, onPickFile }: Props): ReactNode {
  const { t } = useTranslation();
  const { isLargeText, isTablet } = useViewport();
  const columnCount = isTablet ? 4 : 2;

  return (
    <ListSection>
      <ListRow
        title={t('importNotes.guide.chooseFile')}
        subtitle={t('importNotes.guide.fileTypes')}
        symbol={icons.document}
        symbolColor={moduleColors.study}
        onPress={onPickFile}
      />
      <ListRow
        title={t('importNotes.tryExample')}
        symbol={icons.lightbulb}
        symbolColor={moduleColors.study}
        onPress={onLoadExample}
      />
      <View style={styles.topics}>
        <Grid columnCount={isLargeText ? columnCount / 2 : columnCount}>
          {TOPICS.map((topic) => (
            <View key={topic}>
              <Text variant="caption" color={moduleColors.study}>
                {t(`importNotes.guide.${topic}.title`)}
              </Text>
              <Text variant="footnote">{t(`importNotes.guide.${topic}.sample`)}</Text>
            </View>
          ))}
        </Grid>
      </View>
    </ListSection>
  );
}

const styles = StyleSheet.create({ topics: { padding: spacing.lg } });
