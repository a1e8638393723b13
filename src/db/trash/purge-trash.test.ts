import { sql } from 'drizzle-orm';

import { passageProgress } from '@/db/schema/memorization';
import { practiceExams } from '@/db/schema/practice-exams';
import { answerLogs } from '@/db/schema/study';

import { moveCardsToTrash } from './move-to-trash';
import { buildCards, seedTwoFolders } from '../../../test/builders/library-builders';
import {
  moveFolderToTrash,
  moveSetToTrash,
  purgeTrashEntries,
} from '../../../test/support/stepped-writes';
import { createTestTransaction } from '../../../test/support/test-transaction';

let transaction;

beforeEach(async () => {
  transaction = await createTestTransaction();
  const { database } = transaction;
  seedTwoFolders(transaction, {
    biologyCards: buildCards(2, { srs: {} }),
    frenchCards: buildCards(1),
  });
  const answer = { answeredAt: 0, mode: 'study', result: 'missed', durationMs: 0 };
  const score = { questionCount: 1, correctCount: 1, durationSec: 1, finishedAt: 0 };
  for (const cardId of ['set-1-card-1', 'set-2-card-1']) {
    database
      .insert(answerLogs)
      .values({ cardId, ...answer })
      .run();
  }
  for (const lastCardId of ['set-1-card-1', 'set-1-card-2']) {
    const progress = { firstCardId: 'set-1-card-1', lastCardId, updatedAt: 0 };
    database.insert(passageProgress).values(progress).run();
  }
  for (const scopeId of ['folder-1', 'set-1', 'set-2']) {
    database
      .insert(practiceExams)
      .values({ id: scopeId, scopeId, ...score })
      .run();
  }
});

function listValues(query) {
  return transaction.database.values(sql.raw(query)).flat();
}

function purgeEntry({ id }) {
  purgeTrashEntries(transaction, [id]);
}

test('deletes the answers of its cards', () => {
  purgeEntry(moveSetToTrash(transaction, 'set-1'));

  expect(listValues('select card_id from answer_logs')).toEqual(['set-2-card-1']);
});

test('deletes the progress of a passage that ends at one of its cards', () => {
  purgeEntry(moveCardsToTrash(transaction, ['set-1-card-2']));

  expect(listValues('select last_card_id from passage_progress')).toEqual(['set-1-card-1']);
});

test('deletes the scores of its folder and sets', () => {
  purgeEntry(moveFolderToTrash(transaction, 'folder-1'));

  expect(listValues('select scope_id from practice_exams')).toEqual(['set-2']);
});

test('keeps the scores of a set that is still in the library', () => {
  purgeEntry(moveCardsToTrash(transaction, ['set-1-card-1']));

  expect(listValues('select scope_id from practice_exams')).toContain('set-1');
});

test('keeps the scores of a set that another entry can restore', () => {
  const cardEntry = moveCardsToTrash(transaction, ['set-1-card-1']);
  moveSetToTrash(transaction, 'set-1');

  purgeEntry(cardEntry);

  expect(listValues('select scope_id from practice_exams')).toContain('set-1');
});

test('deletes the scores of a set whose entries are purged together', () => {
  const entries = [
    moveCardsToTrash(transaction, ['set-1-card-1']),
    moveSetToTrash(transaction, 'set-1'),
  ];

  purgeTrashEntries(
    transaction,
    entries.map(({ id }) => id),
  );

  expect(listValues('select scope_id from practice_exams')).not.toContain('set-1');
});
