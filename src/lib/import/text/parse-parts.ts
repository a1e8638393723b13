import type { Segment } from '../types';
import { findBlockEnd } from './lines';
import { isSectionBreak } from './markup';

/** Converts each block of unnumbered text to a "Part n" card that keeps its line breaks. */
export function parseParts(lines: string[]): Segment[] {
  const segments: Segment[] = [];
  let startIndex = 0;
  while (startIndex < lines.length) {
    const endIndex = findBlockEnd(lines, startIndex, isSectionBreak);
    if (endIndex > startIndex) {
      const back = lines.slice(startIndex, endIndex).join('\n');
      segments.push({ startIndex, endIndex, card: { front: `Part ${segments.length + 1}`, back } });
    }
    startIndex = endIndex + 1;
  }
  return segments;
}
