import { eq } from 'drizzle-orm';

import { listCards } from '@/db/cards/cards';
import { insertCards } from '@/db/cards/insert-cards';
import type { Transaction } from '@/db/database';
import { findOrCreateFolder } from '@/db/library/find-or-create-folder';
import { createSet, updateSet } from '@/db/library/sets';
import { cards, srsStates } from '@/db/schema/library';
import { applyAnswerResult } from '@/lib/study/mastery';
import { DAY_MS, HOUR_MS } from '@/lib/time/units';

import { insertSampleHistory } from './insert-sample-history';
import { insertSampleStudy } from './insert-sample-study';
import { SAMPLE_LIBRARY, type SampleSet } from './sample-library';

export const HISTORY_DAY_COUNT = 60;

/** Puts the first `cardCount` cards of `setId` in review, with every second card due. */
function scheduleCards({ database, now }: Transaction, setId: string, cardCount: number): void {
  listCards(database, setId, cardCount).forEach(({ id: cardId }, index) => {
    const dueAt = index % 2 === 0 ? now - (index + 1) * HOUR_MS : now + index * DAY_MS;
    const mastery = applyAnswerResult(0, index % 5 === 2 ? 'missed' : 'recalled');
    database
      .update(cards)
      .set({ ...mastery, stage: 'scheduled', studiedAt: now - 5 * DAY_MS })
      .where(eq(cards.id, cardId))
      .run();
    database
      .insert(srsStates)
      .values({
        cardId,
        setId,
        ease: 2.5,
        intervalDays: 4,
        reps: 2,
        lapses: 0,
        dueAt,
        lastGrade: 'good',
        state: 'review',
      })
      .run();
  });
}

function insertSampleSet(
  transaction: Transaction,
  folderId: string,
  sampleSet: SampleSet,
  studiedAt: number,
): void {
  const { name, lines, flockSize, studiedCount } = sampleSet;
  const setId = createSet(transaction, folderId, name);
  const cardTexts = lines.split('\n').map((line) => {
    const [front = '', back = ''] = line.split(' | ');
    return { front, back };
  });
  insertCards(transaction, setId, cardTexts);
  scheduleCards(transaction, setId, studiedCount);
  updateSet(transaction, setId, {
    flockSize,
    lastStudiedAt: studiedCount > 0 ? studiedAt : null,
  });
}

/** Inserts the named folders of `SAMPLE_LIBRARY` with their cards and review state. */
export function insertSampleFolders(transaction: Transaction, folderNames: string[]): void {
  let studiedAt = transaction.now;
  for (const name of folderNames) {
    const folderId = findOrCreateFolder(transaction, { id: null, name });
    for (const sampleSet of SAMPLE_LIBRARY[name] ?? []) {
      studiedAt -= HOUR_MS;
      insertSampleSet(transaction, folderId, sampleSet, studiedAt);
    }
  }
}

/** Inserts the tests' fixture: `SAMPLE_LIBRARY`, two studied sets and two months of activity. */
export function insertSampleData(transaction: Transaction): void {
  insertSampleFolders(transaction, Object.keys(SAMPLE_LIBRARY));
  insertSampleHistory(transaction, HISTORY_DAY_COUNT);
  insertSampleStudy(transaction);
}
