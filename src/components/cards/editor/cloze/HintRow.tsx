import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardText } from '@/components/cards/CardText';
import { PanelInput } from '@/components/cards/editor/PanelInput';
import { IconButton } from '@/components/ui/buttons/IconButton';
import { icons } from '@/constants/icons';
import { colors, spacing } from '@/constants/theme';
import { useViewport } from '@/hooks/ui/use-viewport';
import { getSpokenText } from '@/lib/cards/spoken-text';

type Props = {
  answer: string;
  hint: string;
  onChangeHint: (hint: string) => void;
  onRemove: () => void;
};

export function HintRow({ answer, hint, onChangeHint, onRemove }: Props): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useViewport();
  const spokenAnswer = getSpokenText(answer);
  return (
    <View style={[styles.row, isLargeText && styles.wrappingRow]}>
      <View style={isLargeText ? styles.fullWidthAnswer : styles.answer}>
        <CardText
          segments={[{ kind: 'highlight', text: answer }]}
          variant="secondary"
          numberOfLines={1}
        />
      </View>
      <PanelInput
        aria-label={t('cards.cloze.hintLabel', { answer: spokenAnswer })}
        placeholder={t('cards.cloze.hintPlaceholder')}
        value={hint}
        onChangeText={onChangeHint}
        autoCapitalize="none"
        returnKeyType="done"
        style={styles.input}
      />
      <IconButton
        symbol={icons.close}
        iconSize={18}
        variant="plain"
        label={t('cards.cloze.remove', { answer: spokenAnswer })}
        onPress={onRemove}
        style={styles.removeButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  wrappingRow: { flexWrap: 'wrap', paddingTop: spacing.sm },
  answer: { flex: 2 },
  fullWidthAnswer: { width: '100%' },
  input: { flex: 3 },
  removeButton: { marginRight: -spacing.md },
});
