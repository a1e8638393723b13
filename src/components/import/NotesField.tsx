import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { IconBadge } from '@/components/ui/content/IconBadge';
import { TextField } from '@/components/ui/inputs/TextField';
import { ListRow } from '@/components/ui/lists/ListRow';
import { ListSection } from '@/components/ui/lists/ListSection';
import { icons } from '@/constants/icons';
import { colors, moduleColors, sizes } from '@/constants/theme';
import { textVariants } from '@/constants/typography';
import type { NotesInput } from '@/hooks/import/use-notes-input';
import { useViewport } from '@/hooks/ui/use-viewport';

const REGULAR_HEIGHT = 188;
const COMPACT_HEIGHT = 122;

type Props = {
  input: NotesInput;
  isParsing: boolean;
  /** The visible height of the list, which the keyboard reduces. */
  maxHeight: number | undefined;
};

/** The text box, or a summary row for text that is too long for one. */
export function NotesField({ input: { notes, editText }, isParsing, maxHeight }: Props): ReactNode {
  const { t } = useTranslation();
  const height = useViewport().isCompact ? COMPACT_HEIGHT : REGULAR_HEIGHT;

  if (notes.isSummarized) {
    return (
      <ListSection>
        <ListRow
          title={notes.fileName ?? t('importNotes.summary.pastedTitle')}
          subtitle={t('importNotes.summary.subtitle', { length: notes.text.length })}
          maxLineCount={3}
          leading={<IconBadge symbol={icons.document} color={moduleColors.study} />}
          trailing={isParsing && <ActivityIndicator aria-hidden color={colors.text} />}
        />
      </ListSection>
    );
  }
  return (
    <TextField
      label={t('importNotes.notesLabel')}
      isLabelHidden
      placeholder={t('importNotes.placeholder')}
      value={notes.text}
      onChangeText={editText}
      multiline
      autoCorrect={false}
      style={[styles.input, { height, maxHeight }]}
    />
  );
}

const styles = StyleSheet.create({
  input: { ...textVariants.secondary, minHeight: sizes.buttonHeight },
});
