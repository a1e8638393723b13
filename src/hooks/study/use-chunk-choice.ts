import { router } from 'expo-router';
import { useState } from 'react';

import { updateSet } from '@/db/library/sets';
import type { SetDetails } from '@/db/set-detail/set-details';
import { useRuntime } from '@/hooks/runtime/use-runtime';

type ChunkPathname = '/study/[setId]' | '/learn/[setId]';

export type ChunkChoice = {
  chunkSize: number;
  chunkIndex: number;
  /** Changes `chunkSize` in memory, during a drag. */
  previewChunkSize: (chunkSize: number) => void;
  saveChunkSize: (chunkSize: number) => void;
  selectChunk: (chunkIndex: number) => void;
  openChunk: (pathname: ChunkPathname) => void;
};

/** The chunk size and the chosen chunk of `set`. Studying resets the choice to the resume chunk. */
export function useChunkChoice(set: SetDetails): ChunkChoice {
  const { commit } = useRuntime();
  const [previewSize, setPreviewSize] = useState<number | null>(null);
  const [choice, setChoice] = useState<{ cardIndex: number; lastStudiedAt: number | null } | null>(
    null,
  );

  const chunkSize = previewSize ?? set.flockSize;
  const isChoiceValid =
    choice?.lastStudiedAt === set.lastStudiedAt && choice.cardIndex < set.cardCount;
  const cardIndex = isChoiceValid ? choice.cardIndex : set.resumeCardIndex;
  const chunkIndex = Math.floor(cardIndex / chunkSize);

  function saveChunkSize(flockSize: number): boolean {
    setPreviewSize(null);
    if (flockSize === set.flockSize) return true;
    return commit((transaction) => updateSet(transaction, set.id, { flockSize })).isCommitted;
  }

  return {
    chunkSize,
    chunkIndex,
    previewChunkSize: setPreviewSize,
    saveChunkSize,
    selectChunk(index) {
      setChoice({ cardIndex: index * chunkSize, lastStudiedAt: set.lastStudiedAt });
    },
    openChunk(pathname) {
      // A screen reader adjusts the slider without the event that ends a drag.
      if (saveChunkSize(chunkSize))
        router.navigate({ pathname, params: { setId: set.id, chunkIndex } });
    },
  };
}
