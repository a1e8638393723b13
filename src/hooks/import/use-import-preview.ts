import { useCallback, useMemo, useState } from 'react';

import { listExistingCardTexts } from '@/db/import/import-cards';
import { useQuery } from '@/hooks/runtime/use-query';
import { useDebouncedValue } from '@/hooks/ui/use-debounced-value';
import { toggleItem } from '@/lib/collection/toggle-item';
import {
  buildPreview,
  findDuplicateKeys,
  omitExcludedCards,
  type Preview,
  type PreviewCard,
} from '@/lib/import/draft/preview';
import type { NoteFormat } from '@/lib/import/types';

export type ImportPreview = Preview & {
  /** The text has changed since it was parsed. */
  isStale: boolean;
  includedCount: number;
  excludedKeys: ReadonlySet<string>;
  /** The keys of the cards that the destination set already contains. */
  duplicateKeys: ReadonlySet<string>;
  toggleCard: (key: string) => void;
  excludeDuplicates: () => void;
  /** Returns the included cards of the current text, parsing it first if `isStale`. */
  getCardsToSave: () => PreviewCard[];
};

/** Parses `text` once typing pauses, and tracks the cards that the user leaves out. */
export function useImportPreview(
  text: string,
  format: NoteFormat,
  setId: string | null,
): ImportPreview {
  const [excludedKeys, setExcludedKeys] = useState<ReadonlySet<string>>(new Set());
  const existingCards = useQuery(listExistingCardTexts, setId);
  const parsedText = useDebouncedValue(text);
  const isStale = parsedText !== text;

  const preview = useMemo(() => buildPreview(parsedText, format), [parsedText, format]);
  const duplicateKeys = useMemo(
    () => findDuplicateKeys(preview.cards, existingCards),
    [preview, existingCards],
  );
  const includedCards = useMemo(
    () => omitExcludedCards(preview.cards, excludedKeys),
    [preview, excludedKeys],
  );

  const toggleCard = useCallback((key: string) => {
    setExcludedKeys((keys) => toggleItem(keys, key));
  }, []);

  return {
    ...preview,
    isStale,
    includedCount: includedCards.length,
    excludedKeys,
    duplicateKeys,
    toggleCard,
    excludeDuplicates: () => setExcludedKeys(new Set([...excludedKeys, ...duplicateKeys])),
    getCardsToSave: () =>
      isStale ? omitExcludedCards(buildPreview(text, format).cards, excludedKeys) : includedCards,
  };
}
