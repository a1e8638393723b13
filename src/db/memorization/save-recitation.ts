import { and, gt, ne } from 'drizzle-orm';

import { findCard, listCardIds } from '@/db/cards/cards';
import type { Database, Transaction } from '@/db/database';
import { cards } from '@/db/schema/library';
import { matchSetCards } from '@/db/study/card-filters';
import { recordAnswer } from '@/db/study/record-answer';
import { saveResumePoint } from '@/db/study/resume-point';
import { getPartAt, type Passage, type PassagePart } from '@/lib/memorization/passage';
import {
  applyScore,
  getPassageKey,
  updateMissCounts,
  type PassageKey,
} from '@/lib/memorization/progress';
import { isPassingScore, listMissedOffsets, type Recitation } from '@/lib/memorization/recitation';
import { getDayKey } from '@/lib/time/day-key';

import { markPartsFailed, readProgress, saveProgress } from './passage-progress';

type RecitationChange = {
  setId: string;
  key: PassageKey;
  passage: Passage;
  recitation: Recitation;
  /** The parts whose last word the change passes, and the time that they took together. */
  finishedParts: PassagePart[];
  durationMs: number;
};

/** A slip does not fail a known part, unless the passage that contains it fails too. */
function saveFinishedPart(
  transaction: Transaction,
  { setId, recitation, finishedParts, durationMs }: RecitationChange,
  part: PassagePart,
): void {
  const { wordCount } = part;
  const missedOffsets = listMissedOffsets(recitation, part);
  const previous = readProgress(transaction.database, getPassageKey([part]));
  const dayKey = getDayKey(transaction.now);
  const progress = applyScore(previous, { wordCount, missedCount: missedOffsets.length, dayKey });
  saveProgress(transaction, {
    ...progress,
    isPassed: progress.isPassed || previous.isPassed,
    stage: progress.isPassed ? 'recite' : previous.stage,
    missCounts: updateMissCounts(previous.missCounts, wordCount, missedOffsets),
  });
  recordAnswer(transaction, { kind: 'study', setId }, part.card.id, {
    mode: 'memorization',
    result: progress.isPassed ? 'recalled' : 'missed',
    durationMs: durationMs / finishedParts.length,
  });
}

/** Returns the card after a passage. The last passage of a set leads back to the whole text. */
function findNextCardId(database: Database, setId: string, key: PassageKey): string | null {
  const isPartCard = and(matchSetCards(setId, 'active'), ne(cards.kind, 'reverse'));
  const isLater = gt(cards.position, findCard(database, key.lastCardId)?.position ?? -1);
  const [nextCardId] = listCardIds(database, and(isPartCard, isLater), 1);
  const [firstCardId = null] = listCardIds(database, isPartCard, 1);
  return nextCardId ?? (firstCardId === key.firstCardId ? null : firstCardId);
}

function saveFinishedPassage(transaction: Transaction, change: RecitationChange): void {
  const { database, now } = transaction;
  const { setId, key, passage, recitation } = change;
  const progress = applyScore(readProgress(database, key), {
    wordCount: passage.words.length,
    missedCount: recitation.missedIndexes.length,
    dayKey: getDayKey(now),
  });
  saveProgress(transaction, { ...progress, stage: 'recite', hiddenPercent: 0 });
  if (progress.isPassed) {
    saveResumePoint(transaction, setId, 'memorization', findNextCardId(database, setId, key));
    return;
  }
  const failedParts = passage.parts.filter(
    (part) => !isPassingScore(part.wordCount, listMissedOffsets(recitation, part).length),
  );
  markPartsFailed(transaction, failedParts);
  saveResumePoint(transaction, setId, 'memorization', failedParts[0]?.card.id ?? null);
}

/** Saves the position of a recitation, an answer for each finished part, and any final score. */
export function saveRecitation(transaction: Transaction, change: RecitationChange): void {
  const { setId, key, passage, recitation, finishedParts } = change;
  for (const part of finishedParts) saveFinishedPart(transaction, change, part);

  const currentPart = getPartAt(passage, recitation.wordIndex);
  if (!currentPart) return saveFinishedPassage(transaction, change);
  saveProgress(transaction, {
    ...readProgress(transaction.database, key),
    stage: 'recite',
    resumeWordIndex: recitation.wordIndex,
    missedIndexes: recitation.missedIndexes,
  });
  saveResumePoint(transaction, setId, 'memorization', currentPart.card.id);
}
