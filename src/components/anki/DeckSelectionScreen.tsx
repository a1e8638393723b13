import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/ui/layout/Header';
import { Screen } from '@/components/ui/layout/Screen';
import { RowSurface } from '@/components/ui/lists/RowSurface';
import { VirtualList } from '@/components/ui/lists/VirtualList';
import { useDeckSelection } from '@/hooks/anki/use-deck-selection';
import type { AnkiPackage } from '@/stores/anki/anki-package';

import { DeckGroupHeading } from './DeckGroupHeading';
import { DeckRow } from './DeckRow';
import { DeckSamples } from './DeckSamples';
import { ImportDecksButton } from './ImportDecksButton';
import { OpenLibraryButton } from './OpenLibraryButton';
import { PackageSummary } from './PackageSummary';

type Props = { ankiPackage: AnkiPackage };

export function DeckSelectionScreen({ ankiPackage }: Props): ReactNode {
  const { t } = useTranslation();
  const { decks } = ankiPackage;
  const selection = useDeckSelection(decks);
  const [expandedDeck, setExpandedDeck] = useState(selection.selectableDecks[0] ?? null);
  const hasNewCards = selection.selectableDecks.length > 0;

  return (
    <Screen
      header={<Header title={t('anki.title')} fallbackHref="/library" />}
      footer={hasNewCards ? <ImportDecksButton selection={selection} /> : <OpenLibraryButton />}
    >
      <VirtualList
        data={decks}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={<PackageSummary ankiPackage={ankiPackage} selection={selection} />}
        renderItem={({ item: deck, index }) => {
          const isFirst = decks[index - 1]?.folderName !== deck.folderName;
          const isLast = decks[index + 1]?.folderName !== deck.folderName;
          const isExpanded = deck === expandedDeck;
          return (
            <>
              {isFirst && <DeckGroupHeading folderName={deck.folderName} selection={selection} />}
              <RowSurface isFirst={isFirst} isLast={isLast}>
                <DeckRow
                  deck={deck}
                  selection={selection}
                  isExpanded={isExpanded}
                  onToggleSamples={() => setExpandedDeck(isExpanded ? null : deck)}
                />
                {isExpanded && <DeckSamples ankiPackage={ankiPackage} deck={deck} />}
              </RowSurface>
            </>
          );
        }}
      />
    </Screen>
  );
}
