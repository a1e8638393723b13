import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardText } from '@/components/cards/CardText';
import { Text } from '@/components/ui/content/Text';
import { applyOpacity, colors, radii, spacing } from '@/constants/theme';
import { typesetFormula } from '@/lib/cards/formula/typeset-formula';
import type { TextSegment } from '@/lib/cards/render-card';
import { findFormulas } from '@/lib/cards/text-runs';

type Props = { segments: TextSegment[] };

/** Shows the text being typed as the card will draw it. */
export function TextPreview({ segments }: Props): ReactNode {
  const { t } = useTranslation();
  const areFormulasValid = findFormulas(segments.map(({ text }) => text).join('')).every(
    typesetFormula,
  );

  return (
    <View style={styles.preview}>
      <Text variant="label">{t('cards.editor.preview')}</Text>
      <CardText segments={segments} />
      {!areFormulasValid && <Text variant="footnote">{t('cards.formula.invalid')}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: applyOpacity(colors.shadow, 0.28),
  },
});
