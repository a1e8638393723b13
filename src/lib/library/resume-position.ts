import { getChunkCount, getResumeChunkIndex } from '../study/chunks';

type SetProgress = { resumeCardIndex: number; cardCount: number; flockSize: number };

/** `chunkNumber` counts from 1. */
type ResumePosition = { chunkNumber: number; chunkCount: number };

/** Returns `null` for a set that is not started, or that is studied to its last card. */
export function getResumePosition({
  resumeCardIndex,
  cardCount,
  flockSize,
}: SetProgress): ResumePosition | null {
  if (resumeCardIndex === 0 || resumeCardIndex >= cardCount) return null;
  return {
    chunkNumber: getResumeChunkIndex(resumeCardIndex, cardCount, flockSize) + 1,
    chunkCount: getChunkCount(cardCount, flockSize),
  };
}
