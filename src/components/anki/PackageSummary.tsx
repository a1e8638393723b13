import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/buttons/Chip';
import { IconBadge } from '@/components/ui/content/IconBadge';
import { Notice } from '@/components/ui/feedback/Notice';
import { ListHeading } from '@/components/ui/lists/ListHeading';
import { ListSection } from '@/components/ui/lists/ListSection';
import { NameRow } from '@/components/ui/lists/NameRow';
import { SwitchRow } from '@/components/ui/lists/SwitchRow';
import { moduleIcons } from '@/constants/icons';
import { moduleColors, spacing } from '@/constants/theme';
import type { DeckSelectionState } from '@/hooks/anki/use-deck-selection';
import { sumDeckCounts } from '@/lib/import/anki/plan-decks';
import type { AnkiPackage } from '@/stores/anki/anki-package';

type Props = { ankiPackage: AnkiPackage; selection: DeckSelectionState };

export function PackageSummary({
  ankiPackage: { file, archive, decks },
  selection,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { selectableDecks, selectedDecks, shouldKeepSchedule } = selection;
  const hasSchedule = sumDeckCounts(decks, 'scheduledCardCount') > 0;
  const isAllSelected = selectedDecks.length === selectableDecks.length;
  const counts: string[] = [t('common.cardCount', { count: sumDeckCounts(decks, 'cardCount') })];
  if (archive.mediaFileCount > 0)
    counts.push(t('anki.mediaCount', { count: archive.mediaFileCount }));

  return (
    <View style={styles.summary}>
      <ListSection>
        <NameRow
          leading={<IconBadge symbol={moduleIcons.study} color={moduleColors.study} />}
          title={file.name}
          subtitle={counts.join(' · ')}
        />
        {hasSchedule && (
          <SwitchRow
            title={t('anki.schedule.title')}
            subtitle={
              shouldKeepSchedule
                ? t('anki.schedule.on', {
                    count: sumDeckCounts(selectedDecks, 'scheduledCardCount'),
                  })
                : t('anki.schedule.off')
            }
            isOn={shouldKeepSchedule}
            onChange={selection.setShouldKeepSchedule}
          />
        )}
      </ListSection>
      {selectableDecks.length === 0 && (
        <Notice title={t('anki.upToDate.title')} message={t('anki.upToDate.message')} />
      )}
      {selectableDecks.length > 1 && (
        <ListHeading
          title={t('anki.decks.selected', {
            selectedCount: selectedDecks.length,
            total: selectableDecks.length,
          })}
        >
          <Chip
            label={t(isAllSelected ? 'anki.decks.selectNone' : 'anki.decks.selectAll')}
            onPress={() => selection.setSelected(selectableDecks, !isAllSelected)}
          />
        </ListHeading>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: spacing.md } });
