import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet, TextInput, View } from 'react-native';

import { Button } from '@/components/ui/buttons/Button';
import { IconButton } from '@/components/ui/buttons/IconButton';
import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { icons } from '@/constants/icons';
import { applyOpacity, colors, radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';
import { createInputReader, type LetterHandler } from '@/lib/memorization/input-reader';
import { MAX_INPUT_LENGTH } from '@/lib/memorization/typed-letters';

type Props = {
  onEnterLetters: LetterHandler;
  onHint: () => void;
  /** Adds a button that leaves the recitation, for a screen whose Close ends more than that. */
  onStop?: () => void;
};

/** Hint, and an input that shows only uncommitted text. A tap on it reopens the keyboard natively. */
export function ReciteControls({ onEnterLetters, onHint, onStop }: Props): ReactNode {
  const { t } = useTranslation();
  const { accent, translucentFill } = useTheme();
  const [isFocused, setIsFocused] = useState(true);
  const inputRef = useRef<TextInput>(null);
  const [readInput] = useState(createInputReader);
  const [composingText, setComposingText] = useState('');
  const color = isFocused ? colors.textSecondary : colors.onAccent;

  // Android's back button hides the keyboard but keeps the focus, which makes `focus` do nothing.
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = Keyboard.addListener('keyboardDidHide', () => inputRef.current?.blur());
    return () => subscription.remove();
  }, []);

  // The input is uncontrolled, because setting its text interrupts composition on Android.
  function handleChangeText(text: string): void {
    const pendingText = readInput(text, onEnterLetters);
    setComposingText(pendingText);
    if (pendingText === '' && text.length >= MAX_INPUT_LENGTH) inputRef.current?.clear();
  }

  function showHint(): void {
    inputRef.current?.focus();
    onHint();
  }

  return (
    <View style={styles.row}>
      {onStop && (
        <IconButton
          symbol={icons.arrowLeft}
          label={t('memorize.recite.stop')}
          onPress={onStop}
          style={styles.stopButton}
        />
      )}
      <View
        style={[
          styles.field,
          {
            backgroundColor: isFocused ? translucentFill : accent,
            borderColor: applyOpacity(accent, 0.6),
          },
        ]}
      >
        <Icon symbol={icons.keyboard} size={20} color={color} />
        <Text
          aria-hidden
          variant="button"
          color={color}
          maxFontSizeMultiplier={1.3}
          numberOfLines={2}
          style={styles.label}
        >
          {isFocused
            ? composingText || t('memorize.recite.inputLabel')
            : t('memorize.recite.showKeyboard')}
        </Text>
        <TextInput
          ref={inputRef}
          aria-label={t('memorize.recite.inputLabel')}
          autoFocus
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          caretHidden
          contextMenuHidden
          disableFullscreenUI
          keyboardAppearance="dark"
          submitBehavior="submit"
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
      </View>
      <Button
        label={t('memorize.recite.hint')}
        symbol={icons.lightbulb}
        variant="secondary"
        onPress={showHint}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  stopButton: { alignSelf: 'center' },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  input: {
    ...StyleSheet.absoluteFill,
    color: applyOpacity(colors.text, 0),
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
