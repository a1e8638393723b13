import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardText } from '@/components/cards/CardText';
import { CardThumbnail } from '@/components/cards/CardThumbnail';
import { ScalePressable } from '@/components/ui/buttons/ScalePressable';
import { Text } from '@/components/ui/content/Text';
import { CheckIndicator } from '@/components/ui/inputs/CheckIndicator';
import { Row } from '@/components/ui/lists/Row';
import { colors, masteryColors, sizes, spacing } from '@/constants/theme';
import { useUpdateDraft } from '@/hooks/import/use-import-stores';
import { renderNoteText } from '@/lib/cards/render-card';
import { getSpokenText } from '@/lib/cards/spoken-text';
import { setInclusion } from '@/lib/import/draft/inclusion';
import type { Entry } from '@/lib/import/draft/preview';
import { splitQuizFront } from '@/lib/questions/parse-quiz';

import { describeFront } from './describe-front';

const MAX_LINE_COUNT = 8;

type Props = { entry: Entry; isIncluded: boolean; onOpenMenu: (entryKey: string) => void };

/** One previewed card. Its text opens the corrections, and its circle includes or excludes it. */
export const EntryRow = memo(function EntryRow({
  entry,
  isIncluded,
  onOpenMenu,
}: Props): ReactNode {
  const { t } = useTranslation();
  const updateDraft = useUpdateDraft();
  const { key, note, flag, cardCount } = entry;
  const flagText = flag && t(`importNotes.flagged.${flag}`);
  const frontText = describeFront(note);
  const label = [frontText, getSpokenText(note.back), flagText].filter(Boolean).join(', ');
  const { stem, optionsText } = splitQuizFront(note);

  return (
    <View>
      <Row
        aria-label={label}
        accessibilityHint={t('importNotes.entry.hint')}
        onPress={() => onOpenMenu(key)}
        style={styles.content}
      >
        <View style={styles.texts}>
          {stem !== '' && (
            <CardText
              segments={renderNoteText(stem)}
              variant="bodyStrong"
              color={isIncluded || flag ? colors.text : colors.textTertiary}
              numberOfLines={MAX_LINE_COUNT}
            />
          )}
          {optionsText !== '' && (
            <CardText
              segments={renderNoteText(optionsText)}
              variant="footnote"
              numberOfLines={MAX_LINE_COUNT}
            />
          )}
          {note.back !== '' && (
            <CardText
              segments={renderNoteText(note.back)}
              variant="footnote"
              color={optionsText === '' ? undefined : masteryColors.known}
              numberOfLines={MAX_LINE_COUNT}
            />
          )}
          {cardCount > 1 && (
            <Text variant="footnote">{t('common.cardCount', { count: cardCount })}</Text>
          )}
          {flagText && (
            <Text variant="footnote" color={colors.warning}>
              {flagText}
            </Text>
          )}
        </View>
        <CardThumbnail card={note} />
      </Row>
      <ScalePressable
        role="checkbox"
        aria-label={t('importNotes.entry.include', { front: frontText })}
        aria-checked={isIncluded}
        onPress={() => updateDraft((draft) => setInclusion(draft, key, !isIncluded))}
        style={styles.checkbox}
      >
        <CheckIndicator isChecked={isIncluded} />
      </ScalePressable>
    </View>
  );
});

const styles = StyleSheet.create({
  content: { paddingRight: sizes.rowHeight },
  texts: { flex: 1, gap: spacing.xxs },
  checkbox: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: sizes.rowHeight,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
