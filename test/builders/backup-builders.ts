import { createSoundMix } from '@/db/ambience/sound-mixes';
import { insertBrewLog, updateBrewLog } from '@/db/brew/brew-logs';
import { listCards } from '@/db/cards/cards';
import { insertCards } from '@/db/cards/insert-cards';
import { createFolder } from '@/db/library/folders';
import { createSet, updateSet } from '@/db/library/sets';
import { enqueueNewCards } from '@/db/review/new-card-queue';
import { saveGrade } from '@/db/review/review-grades';
import { writeSettings } from '@/db/settings/settings';
import { recordCardStudied } from '@/db/study/record-answer';
import { moveCardsToTrash } from '@/db/trash/move-to-trash';
import { createSrsState } from '@/lib/srs/schedule-review';

import { seedFocusSession, seedReadingSession } from './timer-builders';

/** Leaves one card at each stage in the library, and one scheduled card in the trash. */
function seedLibrary(transaction) {
  const { database, now } = transaction;
  const setId = createSet(transaction, createFolder(transaction, 'Languages'), 'Birds');
  updateSet(transaction, setId, { examDate: '2027-06-15' });
  insertCards(transaction, setId, [
    { front: 'La mésange', back: 'The chickadee' },
    { front: 'ゴジュウカラ', back: 'The "nuthatch" {bird}\nClimbs 🌲 headfirst' },
    { front: 'Hope is the thing with feathers', back: '' },
    { front: 'El búho', back: 'The owl' },
  ]);

  const [gradedId, studiedId, , deletedId] = listCards(database, setId, 4).map(({ id }) => id);
  for (const cardId of [gradedId, studiedId, deletedId]) {
    recordCardStudied(transaction, { kind: 'study', setId }, cardId);
  }
  enqueueNewCards(transaction, [
    { cardId: gradedId, setId },
    { cardId: deletedId, setId },
  ]);
  saveGrade(transaction, createSrsState(gradedId, now), { grade: 'good', durationMs: 4000 });
  moveCardsToTrash(transaction, [deletedId]);
}

/** Fills every table that a backup holds, through the app's own write functions. */
export function seedEveryTable(transaction) {
  const { now } = transaction;
  seedLibrary(transaction);

  seedReadingSession(transaction);
  seedFocusSession(transaction);

  const recipe = { methodId: 'v60', coffeeG: 20, waterMl: 320, yieldMl: 280, ratio: 16 };
  const logId = insertBrewLog(transaction, recipe, now);
  updateBrewLog(transaction, logId, { rating: 4, taste: 'balanced', note: 'Floral', yieldMl: 275 });

  createSoundMix(transaction, 'Cabin', { fireplace: 0.8, rain: 0.35 });
  writeSettings(transaction, { themeId: 'forest', reminderTime: '19:30' });
}
