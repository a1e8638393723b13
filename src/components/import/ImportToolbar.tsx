import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/buttons/Chip';
import { SegmentedControl } from '@/components/ui/inputs/SegmentedControl';
import { PickerRow } from '@/components/ui/lists/PickerRow';
import { icons } from '@/constants/icons';
import { colors, sizes, spacing } from '@/constants/theme';
import {
  useDraft,
  useInclusionPredicate,
  usePreview,
  useUpdateDraft,
} from '@/hooks/import/use-import-stores';
import { useViewport } from '@/hooks/ui/use-viewport';
import { countCards } from '@/lib/import/draft/inclusion';
import { NOTE_FORMATS } from '@/lib/import/types';

import { DestinationChip } from './DestinationChip';

/** `flagged` shows only the cards and the skipped lines that the user should check. */
export type ImportView = 'notes' | 'cards' | 'flagged';

type Props = { view: ImportView; onChangeView: (view: ImportView) => void };

/** The tabs, above the format, the destination and the number of things to check. */
export function ImportToolbar({ view, onChangeView }: Props): ReactNode {
  const { t } = useTranslation();
  const { isCompact, isLargeText } = useViewport();
  const updateDraft = useUpdateDraft();
  const chosenFormat = useDraft(({ format }) => format);
  const { parsedDraft, entries, skippedSources } = usePreview();
  const flaggedCount = entries.filter(({ flag }) => flag !== null).length + skippedSources.length;
  const flaggedLabel = t('importNotes.flagged.count', { count: flaggedCount });
  const cardCount = countCards(entries);
  const includedCount = countCards(entries.filter(useInclusionPredicate()));
  const cardsLabel =
    includedCount === cardCount
      ? t('importNotes.tabs.cards', { count: cardCount })
      : t('importNotes.tabs.includedCards', { includedCount, count: cardCount });
  const isFiltered = view === 'flagged';
  const isNarrow = isCompact || isLargeText;

  return (
    <View style={styles.toolbar}>
      <SegmentedControl<ImportView>
        label={t('importNotes.tabs.label')}
        options={[
          { value: 'notes', label: t('importNotes.tabs.notes') },
          { value: 'cards', label: cardsLabel },
        ]}
        value={isFiltered ? 'cards' : view}
        onChange={onChangeView}
      />
      <View style={[styles.chips, isLargeText && styles.wrappingChips]}>
        <PickerRow
          variant="chip"
          label={t('importNotes.format.label')}
          options={NOTE_FORMATS.map((value) => ({
            value,
            label: t(`importNotes.format.${value}`),
          }))}
          value={chosenFormat ?? parsedDraft.format}
          onChange={(format) => updateDraft((draft) => ({ ...draft, format }))}
        />
        <View style={styles.destination}>
          <DestinationChip />
        </View>
        {flaggedCount > 0 && (
          <Chip
            label={isNarrow ? String(flaggedCount) : flaggedLabel}
            aria-label={flaggedLabel}
            symbol={isNarrow && !isFiltered ? icons.warning : undefined}
            aria-expanded={isFiltered}
            color={colors.warning}
            trailingSymbol={isFiltered ? icons.close : undefined}
            onPress={() => onChangeView(isFiltered ? 'cards' : 'flagged')}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: spacing.sm, paddingHorizontal: sizes.screenMargin },
  chips: { flexDirection: 'row', columnGap: spacing.sm },
  wrappingChips: { flexWrap: 'wrap' },
  destination: { flexGrow: 1, flexShrink: 1, flexBasis: 120, minWidth: sizes.touchTarget },
});
