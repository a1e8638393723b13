import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/content/Text';
import { colors, spacing } from '@/constants/theme';
import type { SkippedGroup } from '@/i18n/describe-anki-import';

const MAX_EXAMPLE_COUNT = 5;

type Props = { group: SkippedGroup };

export function SkippedGroupRow({ group: { title, advice, examples } }: Props): ReactNode {
  const { t } = useTranslation();
  const unlistedCount = examples.length - MAX_EXAMPLE_COUNT;

  return (
    <View style={styles.row}>
      <Text variant="bodyStrong">{title}</Text>
      <Text variant="footnote">{advice}</Text>
      {examples.length > 0 && (
        <View style={styles.examples}>
          {examples.slice(0, MAX_EXAMPLE_COUNT).map((example, index) => (
            <Text key={index} variant="footnote" color={colors.text} numberOfLines={1}>
              {example}
            </Text>
          ))}
          {unlistedCount > 0 && (
            <Text variant="footnote">
              {t('anki.result.moreExamples', { count: unlistedCount })}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xxs, padding: spacing.lg },
  examples: {
    gap: spacing.xs,
    marginTop: spacing.sm,
    paddingLeft: spacing.md,
    borderLeftWidth: 2,
    borderColor: colors.warning,
  },
});
