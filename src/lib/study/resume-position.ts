import { getChunkCount, getResumeChunkIndex } from './chunks';

type SetProgress = {
  lastStudiedAt: number | null;
  resumeCardIndex: number;
  cardCount: number;
  flockSize: number;
};

/** `chunkNumber` counts from 1. */
export type ResumePosition = { chunkNumber: number; chunkCount: number };

/** Returns `null` unless the set has several chunks and its study is started but not finished. */
export function getResumePosition({
  lastStudiedAt,
  resumeCardIndex,
  cardCount,
  flockSize,
}: SetProgress): ResumePosition | null {
  const chunkCount = getChunkCount(cardCount, flockSize);
  if (chunkCount < 2 || lastStudiedAt === null || resumeCardIndex >= cardCount) return null;
  return {
    chunkNumber: getResumeChunkIndex(resumeCardIndex, cardCount, flockSize) + 1,
    chunkCount,
  };
}
