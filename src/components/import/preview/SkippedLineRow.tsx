import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/buttons/Chip';
import { Text } from '@/components/ui/content/Text';
import { icons } from '@/constants/icons';
import { colors, spacing } from '@/constants/theme';
import { useOpenNoteEditor } from '@/hooks/import/use-open-note-editor';
import { createNoteGroup } from '@/lib/import/draft/corrections';
import type { SkippedSource } from '@/lib/import/draft/preview';
import { convertLineToCardText } from '@/lib/import/lines/classify-line';
import { MAX_BACK_LENGTH, MAX_FRONT_LENGTH } from '@/lib/limits';

/** A line can be megabytes long, and a native text view lays out even the part that it hides. */
const MAX_RENDERED_LENGTH = 300;
/** A longer line is far from fitting a card, and would freeze the editor's text box. */
const MAX_CONVERTIBLE_LENGTH = 2 * (MAX_FRONT_LENGTH + MAX_BACK_LENGTH);

type Props = { source: SkippedSource };

export function SkippedLineRow({ source }: Props): ReactNode {
  const { t } = useTranslation();
  const openNoteEditor = useOpenNoteEditor();
  const { lineNumber, text, reason } = source.line;
  const excerpt = text.slice(0, MAX_RENDERED_LENGTH);
  const reasonText = t(`importNotes.skipped.reasons.${reason}`, {
    maxFrontLength: MAX_FRONT_LENGTH,
    maxBackLength: MAX_BACK_LENGTH,
  });

  function createCard(): void {
    const location = { group: createNoteGroup(source), noteIndex: 0 };
    openNoteEditor(location, { front: convertLineToCardText(text), back: '' });
  }

  return (
    <View style={styles.row}>
      <Text variant="secondary" color={colors.text} numberOfLines={3}>
        {convertLineToCardText(excerpt) || excerpt}
      </Text>
      <View style={styles.footer}>
        <Text variant="footnote" color={colors.warning} style={styles.reason}>
          {t('importNotes.skipped.line', { lineNumber, reason: reasonText })}
        </Text>
        {text.length <= MAX_CONVERTIBLE_LENGTH && (
          <Chip
            label={t('importNotes.skipped.makeCard')}
            aria-label={t('importNotes.skipped.makeCardLabel', { lineNumber })}
            symbol={icons.add}
            onPress={createCard}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  reason: { flexGrow: 1, flexBasis: 100 },
});
