import { MAX_BACK_LENGTH, MAX_FRONT_LENGTH } from '../limits';
import type { ParsedCard, ParseResult, Segment, SkipReason } from './types';

const UNSPACED_DELIMITER = /[^\s\d][,;][\p{L}\d]/u;

function getCardSkipReason({ front, back }: ParsedCard): SkipReason | null {
  if (front === '') return 'emptyFront';
  if (front.length > MAX_FRONT_LENGTH) return 'frontTooLong';
  if (back.length > MAX_BACK_LENGTH) return 'backTooLong';
  return null;
}

function getLineSkipReason(line: string): SkipReason {
  return UNSPACED_DELIMITER.test(line) ? 'unevenColumns' : 'unrecognized';
}

/**
 * Collects the valid cards of `segments`, which are in line order. Every non-blank line that is
 * in no segment, or in the segment of an invalid card, is reported once in `skippedLines`.
 */
export function buildResult(lines: string[], segments: Segment[]): ParseResult {
  const result: ParseResult = { cards: [], skippedLines: [] };
  let lineIndex = 0;

  function skipLinesUntil(endIndex: number, reason?: SkipReason): void {
    for (; lineIndex < endIndex; lineIndex++) {
      const text = lines[lineIndex]?.trim();
      if (!text) continue;
      result.skippedLines.push({
        lineNumber: lineIndex + 1,
        text,
        reason: reason ?? getLineSkipReason(text),
      });
    }
  }

  // Inline verses share lines, so `lineIndex` passes a segment only when a later one starts.
  let consumedEndIndex = 0;
  for (const { startIndex, endIndex, card } of segments) {
    if (startIndex >= consumedEndIndex) {
      lineIndex = consumedEndIndex;
      skipLinesUntil(startIndex);
    }
    consumedEndIndex = endIndex;
    if (!card) continue;
    const reason = getCardSkipReason(card);
    if (reason) skipLinesUntil(endIndex, reason);
    else result.cards.push(card);
  }
  lineIndex = consumedEndIndex;
  skipLinesUntil(lines.length);
  return result;
}
