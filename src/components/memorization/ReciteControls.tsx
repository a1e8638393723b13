import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet, TextInput, View } from 'react-native';

import { Button } from '@/components/ui/buttons/Button';
import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { icons } from '@/constants/icons';
import { applyOpacity, colors, radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';
import { getTypedLetters, MAX_INPUT_LENGTH } from '@/lib/memorization/typed-letters';

type Props = { onEnterLetters: (baseLetters: string[]) => void; onHint: () => void };

/** Hint, and an input whose text is invisible. A tap on the input reopens the keyboard natively. */
export function ReciteControls({ onEnterLetters, onHint }: Props): ReactNode {
  const { t } = useTranslation();
  const { accent, translucentFill } = useTheme();
  const [isFocused, setIsFocused] = useState(true);
  const inputRef = useRef<TextInput>(null);
  const previousTextRef = useRef('');
  const color = isFocused ? colors.textSecondary : colors.onAccent;

  // Android's back button hides the keyboard but keeps the focus, which makes `focus` do nothing.
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = Keyboard.addListener('keyboardDidHide', () => inputRef.current?.blur());
    return () => subscription.remove();
  }, []);

  // The input is uncontrolled, because setting its text interrupts composition on Android.
  function handleChangeText(text: string): void {
    onEnterLetters(getTypedLetters(previousTextRef.current, text));
    previousTextRef.current = text;
    if (text.length >= MAX_INPUT_LENGTH) inputRef.current?.clear();
  }

  function showHint(): void {
    inputRef.current?.focus();
    onHint();
  }

  return (
    <View style={styles.row}>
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
          style={styles.label}
        >
          {t(isFocused ? 'memorize.recite.inputLabel' : 'memorize.recite.showKeyboard')}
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
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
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
