import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SelectionStudyScreen } from '@/components/study/SelectionStudyScreen';
import { SELECTION_FILTERS, type StudySelection } from '@/lib/study/study-selection';

type Parameters = { setId?: string; folderId?: string; filter?: string; cardIds?: string };

function parseSelection({ setId, folderId, filter, cardIds }: Parameters): StudySelection {
  const scopeId = String(setId ?? folderId);
  const kind = SELECTION_FILTERS.find((candidate) => candidate === filter);
  if (kind) return { kind, scopeId };
  return { kind: 'missed', scopeId, cardIds: [...new Set(String(cardIds).split(','))] };
}

/** Studies the cards of a set or a folder that match `filter`, or the comma-separated `cardIds`. */
export default function StudySelectionRoute(): ReactNode {
  const selection = parseSelection(useLocalSearchParams<Parameters>());
  return <SelectionStudyScreen key={JSON.stringify(selection)} selection={selection} />;
}
