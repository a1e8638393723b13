import type { Steps } from '@/lib/jobs/steps';

import { TooManyCardsError } from './import-limits';
import { getProgress, isStepEnd } from './steps';
import type { LineRange, ParsedCard, SkippedLine, SkipReason } from './types';
import {
  MAX_BACK_LENGTH,
  MAX_FRONT_LENGTH,
  MAX_IMPORT_CARD_COUNT,
  MAX_TOPIC_LENGTH,
} from '../limits';

/** The comma of "uno,one", which suggests a row of a table. */
const UNSPACED_DELIMITER = /^[^,;]{0,200}[^\s\d,;][,;][\p{L}\d]/u;

/** Collects cards. A non-blank line that is never marked as used is reported as skipped. */
export type ResultBuilder = {
  cards: ParsedCard[];
  /** Adds `card` and marks `sourceRanges` as used, or skips them if `card` is invalid. */
  addCard: (card: ParsedCard, sourceRanges: LineRange[]) => void;
  markUsed: (range: LineRange) => void;
  skipLines: (range: LineRange, reason: SkipReason) => void;
  addMissingMedia: (count: number) => void;
  getMissingMediaCount: () => number;
  listSkippedLines: () => Steps<SkippedLine[]>;
};

function getSkipReason({ front, back, frontMedia }: ParsedCard): SkipReason | null {
  if (front === '' && !frontMedia) return 'emptyFront';
  if (front.length > MAX_FRONT_LENGTH) return 'frontTooLong';
  return back.length > MAX_BACK_LENGTH ? 'backTooLong' : null;
}

/** Cuts between code points, so that no half of a surrogate pair remains. */
function truncateTopic(topic: string): string {
  return `${[...topic.slice(0, MAX_TOPIC_LENGTH)].slice(0, -1).join('')}…`;
}

export function createResultBuilder(sourceLines: string[]): ResultBuilder {
  const cards: ParsedCard[] = [];
  const usedFlags = new Uint8Array(sourceLines.length);
  const skipReasons = new Map<number, SkipReason>();
  let missingMediaCount = 0;

  function markUsed({ startIndex, endIndex }: LineRange): void {
    for (let index = startIndex; index < endIndex; index++) usedFlags[index] = 1;
  }

  function skipLines({ startIndex, endIndex }: LineRange, reason: SkipReason): void {
    for (let index = startIndex; index < endIndex; index++) skipReasons.set(index, reason);
  }

  function addCard(card: ParsedCard, sourceRanges: LineRange[]): void {
    const reason = getSkipReason(card);
    if (reason) return sourceRanges.forEach((range) => skipLines(range, reason));
    if (cards.length === MAX_IMPORT_CARD_COUNT) throw new TooManyCardsError();
    if (card.topic && card.topic.length > MAX_TOPIC_LENGTH) card.topic = truncateTopic(card.topic);
    cards.push(card);
    sourceRanges.forEach(markUsed);
  }

  function* listSkippedLines(): Steps<SkippedLine[]> {
    // A line can hold a valid and an invalid card, and is then reported.
    for (const index of skipReasons.keys()) usedFlags[index] = 0;
    const skippedLines: SkippedLine[] = [];
    for (let index = 0; index < sourceLines.length; index++) {
      if (usedFlags[index]) continue;
      const text = sourceLines[index]?.trim();
      if (!text) continue;
      const reason =
        skipReasons.get(index) ??
        (UNSPACED_DELIMITER.test(text) ? 'unevenColumns' : 'unrecognized');
      skippedLines.push({ lineNumber: index + 1, text, reason });
      if (isStepEnd(skippedLines.length)) yield getProgress('report', index / sourceLines.length);
    }
    return skippedLines;
  }

  return {
    cards,
    addCard,
    markUsed,
    skipLines,
    listSkippedLines,
    addMissingMedia: (count) => {
      missingMediaCount += count;
    },
    getMissingMediaCount: () => missingMediaCount,
  };
}
