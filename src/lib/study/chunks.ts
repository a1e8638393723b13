export const MIN_CHUNK_SIZE = 5;
export const MAX_CHUNK_SIZE = 50;
export const DEFAULT_CHUNK_SIZE = 20;

/** Zero-based card indexes in position order. `endIndex` is exclusive. */
type ChunkRange = { startIndex: number; endIndex: number };

export function getChunkCount(cardCount: number, chunkSize: number): number {
  return Math.ceil(cardCount / chunkSize);
}

export function getChunkRange(
  chunkIndex: number,
  cardCount: number,
  chunkSize: number,
): ChunkRange {
  const startIndex = chunkIndex * chunkSize;
  return { startIndex, endIndex: Math.min(startIndex + chunkSize, cardCount) };
}
