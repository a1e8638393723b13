import type { Segment } from './types';

/** Converts line indexes that are relative to line `offset` to indexes in the whole text. */
export function offsetSegments(segments: Segment[], offset: number): Segment[] {
  return segments.map(({ startIndex, endIndex, card }) => ({
    startIndex: startIndex + offset,
    endIndex: endIndex + offset,
    card,
  }));
}
