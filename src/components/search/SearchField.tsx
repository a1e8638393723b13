import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import { IconButton } from '@/components/ui/buttons/IconButton';
import { Icon } from '@/components/ui/content/Icon';
import { TextField } from '@/components/ui/inputs/TextField';
import { icons } from '@/constants/icons';
import { colors, radii, sizes, spacing } from '@/constants/theme';

const ACCESSORY_WIDTH = 48;

type Props = { text: string; onChangeText: (text: string) => void };

export function SearchField({ text, onChangeText }: Props): ReactNode {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);

  function clearText(): void {
    onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <View style={styles.container}>
      <TextField
        ref={inputRef}
        label={t('search.fieldLabel')}
        isLabelHidden
        placeholder={t('search.placeholder')}
        value={text}
        onChangeText={onChangeText}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      <View style={[styles.accessory, styles.searchIcon]}>
        <Icon symbol={icons.search} color={colors.textSecondary} />
      </View>
      {text !== '' && (
        <View style={[styles.accessory, styles.clearButton]}>
          <IconButton
            variant="plain"
            symbol={icons.close}
            iconSize={18}
            label={t('search.clear')}
            onPress={clearText}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginHorizontal: sizes.screenMargin, marginVertical: spacing.xs },
  input: { paddingHorizontal: ACCESSORY_WIDTH, borderRadius: radii.card },
  accessory: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: ACCESSORY_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
  searchIcon: { left: spacing.xs, pointerEvents: 'none' },
  clearButton: { right: 0 },
});
