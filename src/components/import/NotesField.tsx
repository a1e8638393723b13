import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconBadge } from '@/components/ui/content/IconBadge';
import { TextField } from '@/components/ui/inputs/TextField';
import { ListRow } from '@/components/ui/lists/ListRow';
import { ListSection } from '@/components/ui/lists/ListSection';
import { icons } from '@/constants/icons';
import { moduleColors, sizes, spacing } from '@/constants/theme';
import { textVariants } from '@/constants/typography';
import { useDraft } from '@/hooks/import/use-import-stores';

type Props = { onChangeText: (text: string) => void; onChangeFocus: (isFocused: boolean) => void };

/** The text box, or a summary row for an Office file and for text that is too long for a box. */
export function NotesField({ onChangeText, onChangeFocus }: Props): ReactNode {
  const { t } = useTranslation();
  const { text, fileName, isSummarized } = useDraft(({ notes }) => notes);
  const [height, setHeight] = useState<number>(sizes.buttonHeight);

  if (isSummarized) {
    return (
      <View key="summary" style={styles.container}>
        <ListSection>
          <ListRow
            title={fileName ?? t('importNotes.summary.pastedTitle')}
            subtitle={
              fileName === null
                ? t('importNotes.summary.pastedSubtitle', { length: text.length })
                : t('importNotes.summary.fileSubtitle')
            }
            maxLineCount={3}
            leading={<IconBadge symbol={icons.document} color={moduleColors.study} />}
          />
        </ListSection>
      </View>
    );
  }
  return (
    <View
      key="textBox"
      style={[styles.container, styles.textBox]}
      onFocus={() => onChangeFocus(true)}
      onBlur={() => onChangeFocus(false)}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      <TextField
        label={t('importNotes.notesLabel')}
        isLabelHidden
        placeholder={t('importNotes.placeholder')}
        value={text}
        onChangeText={onChangeText}
        multiline
        autoCorrect={false}
        style={[styles.input, { height }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginHorizontal: sizes.screenMargin, marginVertical: spacing.xs },
  textBox: { flex: 3 },
  input: { ...textVariants.secondary, minHeight: sizes.buttonHeight },
});
