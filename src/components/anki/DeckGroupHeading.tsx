import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FolderName } from '@/components/library/FolderName';
import { ScalePressable } from '@/components/ui/buttons/ScalePressable';
import { Icon } from '@/components/ui/content/Icon';
import { CheckIndicator } from '@/components/ui/inputs/CheckIndicator';
import { icons } from '@/constants/icons';
import { moduleColors, sizes, spacing } from '@/constants/theme';
import type { DeckSelectionState } from '@/hooks/anki/use-deck-selection';

type Props = { folderName: string; selection: DeckSelectionState };

/** Names the folder that a top-level deck becomes. Among several folders it selects its decks. */
export function DeckGroupHeading({ folderName, selection }: Props): ReactNode {
  const { t } = useTranslation();
  const decks = selection.selectableDecks.filter((deck) => deck.folderName === folderName);
  const hasCheckbox = decks.length > 1 && decks.length < selection.selectableDecks.length;
  const isChecked = decks.every(selection.isSelected);

  return (
    <View style={styles.heading}>
      <Icon symbol={icons.folder} size={20} color={moduleColors.study} />
      <View style={styles.name}>
        <FolderName name={folderName} />
      </View>
      {hasCheckbox && (
        <ScalePressable
          role="checkbox"
          aria-label={t('anki.decks.wholeFolder', { name: folderName })}
          aria-checked={isChecked}
          style={styles.checkbox}
          onPress={() => selection.setSelected(decks, !isChecked)}
        >
          <CheckIndicator isChecked={isChecked} />
        </ScalePressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginTop: spacing.sm,
    paddingLeft: spacing.xs,
    // Matches the border of the rows, which aligns the checkboxes.
    paddingRight: 1,
  },
  name: { flex: 1, paddingVertical: spacing.xs },
  checkbox: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
});
