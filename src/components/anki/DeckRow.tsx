import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/buttons/IconButton';
import { CheckIndicator } from '@/components/ui/inputs/CheckIndicator';
import { NameRow } from '@/components/ui/lists/NameRow';
import { icons } from '@/constants/icons';
import { colors, moduleColors, spacing } from '@/constants/theme';
import type { DeckSelectionState } from '@/hooks/anki/use-deck-selection';
import type { DeckPlan } from '@/lib/import/anki/plan-decks';

type Props = {
  deck: DeckPlan;
  selection: DeckSelectionState;
  isExpanded: boolean;
  onToggleSamples: () => void;
};

export function DeckRow({ deck, selection, isExpanded, onToggleSamples }: Props): ReactNode {
  const { t } = useTranslation();
  const { setName: name, cardCount, newCardCount: newCount } = deck;
  const isSelected = selection.isSelected(deck);

  if (newCount === 0) {
    return (
      <NameRow
        title={name}
        subtitle={t('anki.decks.imported')}
        titleColor={colors.textSecondary}
        symbol={icons.check}
        symbolColor={moduleColors.study}
      />
    );
  }
  return (
    <View style={styles.row}>
      <NameRow
        role="checkbox"
        aria-checked={isSelected}
        title={name}
        subtitle={
          newCount < cardCount
            ? t('anki.decks.partlyImported', { newCount, importedCount: cardCount - newCount })
            : t('common.cardCount', { count: cardCount })
        }
        leading={<View style={styles.disclosureSpacer} />}
        trailing={<CheckIndicator isChecked={isSelected} />}
        hasChevron={false}
        onPress={() => selection.setSelected([deck], !isSelected)}
      />
      {/* Lies over the row, because screen readers cannot reach a control inside another. */}
      <View style={[styles.disclosure, isExpanded && styles.expanded]}>
        <IconButton
          variant="plain"
          symbol={icons.chevronRight}
          iconSize={14}
          label={t(isExpanded ? 'anki.decks.hideSamples' : 'anki.decks.showSamples', { name })}
          onPress={onToggleSamples}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  disclosureSpacer: { width: 22 },
  disclosure: { position: 'absolute', left: spacing.xs },
  expanded: { transform: [{ rotate: '90deg' }] },
});
