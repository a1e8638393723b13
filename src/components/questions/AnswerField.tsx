import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInputProps } from 'react-native';

import { TextField } from '@/components/ui/inputs/TextField';
import { radii, sizes, spacing } from '@/constants/theme';
import { MAX_TYPED_LENGTH } from '@/lib/questions/question';

type Props = Pick<
  TextInputProps,
  'value' | 'onChangeText' | 'onSubmitEditing' | 'returnKeyType' | 'multiline' | 'placeholder'
>;

/** Fills a row of a footer. Keyboard suggestions are off, because they would spell the answer. */
export function AnswerField({ placeholder, ...inputProps }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <TextField
        label={t('adaptive.question.answerField')}
        isLabelHidden
        placeholder={placeholder ?? t('adaptive.question.answerField')}
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        maxFontSizeMultiplier={1.5}
        maxLength={MAX_TYPED_LENGTH}
        submitBehavior={inputProps.multiline ? 'newline' : 'submit'}
        style={inputProps.multiline && styles.multiline}
        {...inputProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  multiline: {
    minHeight: sizes.buttonHeight,
    maxHeight: 2 * sizes.buttonHeight,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
  },
});
