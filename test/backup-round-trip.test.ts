import * as fc from 'fast-check';

import { createSoundMix } from '@/db/ambience/sound-mixes';
import { insertBrewLog, updateBrewLog } from '@/db/brew/brew-logs';
import { insertCards } from '@/db/cards/insert-cards';
import { moveCards } from '@/db/library/card-order';
import { createFolder } from '@/db/library/folders';
import { createSet } from '@/db/library/sets';
import { enqueueNewCards, listEligibleCards } from '@/db/review/new-card-queue';
import { saveGrade } from '@/db/review/review-grades';
import { cards, folders, sets, srsStates } from '@/db/schema/library';
import { trashEntries } from '@/db/schema/trash';
import { writeSettings } from '@/db/settings/settings';
import { recordCardStudied } from '@/db/study/record-answer';
import { moveCardsToTrash, moveFolderToTrash, moveSetToTrash } from '@/db/trash/move-to-trash';
import { restoreFromTrash } from '@/db/trash/restore-from-trash';
import { BREW_METHODS } from '@/lib/brew/methods';
import { calculateRecipe, getAmountRange } from '@/lib/brew/recipe';
import { TASTES } from '@/lib/brew/tastes';
import { PALETTE_IDS } from '@/lib/settings/settings';
import { GRADES } from '@/lib/srs/types';
import { getDayKey } from '@/lib/time/day-key';
import { DAY_MS, MINUTE_MS } from '@/lib/time/units';

import { seedEveryTable } from './builders/backup-builders';
import { buildCards } from './builders/library-builders';
import { seedFocusSession, seedReadingSession } from './builders/timer-builders';
import { exportFile, restoreContent, startWithFiveCards } from './support/backup-runtime';
import { dumpTables } from './support/backup-support';
import { createTestServices } from './support/test-services';
import { createTestTransaction } from './support/test-transaction';

function selectItem(items, choice) {
  return items[choice % items.length];
}

/** Returns an action that applies `write` to one row of `table`, if it has any. */
function createRowAction(table, write) {
  return (transaction, input) => {
    const row = selectItem(transaction.database.select().from(table).all(), input.choice);
    if (row) write(transaction, row, input);
  };
}

/** Logs a brew at the limits of the calculator. */
function logBrew(transaction, { choice, text }) {
  const { id, ratioMin, ratioMax } = selectItem(BREW_METHODS, choice);
  const inputs = [ratioMin, ratioMax].flatMap((ratio) =>
    ['coffee', 'water'].flatMap((basis) =>
      Object.values(getAmountRange(basis, ratio)).map((amount) => ({ basis, amount, ratio })),
    ),
  );
  const recipe = calculateRecipe(id, selectItem(inputs, text.length));
  const logId = insertBrewLog(transaction, recipe, transaction.now);
  updateBrewLog(transaction, logId, { taste: selectItem(TASTES, choice), note: text });
}

const USER_ACTIONS = {
  createFolder: (transaction, { text }) => createFolder(transaction, text),
  createSet: createRowAction(folders, (transaction, { id }, { text }) =>
    createSet(transaction, id, text),
  ),
  addCards: createRowAction(sets, (transaction, { id }, { text }) =>
    insertCards(transaction, id, [{ front: text, back: '' }, ...buildCards(2, { back: text })]),
  ),
  moveCard: createRowAction(cards, (transaction, { id }, { text }) =>
    moveCards(transaction, [id], createSet(transaction, createFolder(transaction, text), text)),
  ),
  studyCard: createRowAction(cards, (transaction, { id, setId }) =>
    recordCardStudied(transaction, { kind: 'study', setId }, id),
  ),
  enqueueNewCards: (transaction) =>
    enqueueNewCards(
      transaction,
      listEligibleCards(transaction.database, getDayKey(transaction.now)),
    ),
  gradeCard: createRowAction(srsStates, (transaction, srsState, { choice }) =>
    saveGrade(transaction, srsState, { grade: selectItem(GRADES, choice), durationMs: 4000 }),
  ),
  deleteCard: createRowAction(cards, (transaction, { id }) => moveCardsToTrash(transaction, [id])),
  deleteSet: createRowAction(sets, (transaction, { id }) => moveSetToTrash(transaction, id)),
  deleteFolder: createRowAction(folders, (transaction, { id }) =>
    moveFolderToTrash(transaction, id),
  ),
  undoDeletion: createRowAction(trashEntries, (transaction, { id }) =>
    restoreFromTrash(transaction, id),
  ),
  finishReading: (transaction, { choice }) =>
    seedReadingSession(transaction, {
      startPage: 99_999,
      pagesPerCue: 10,
      minutesPerCue: 1.1,
      durationMin: choice / MINUTE_MS,
    }),
  finishFocus: (transaction, { choice }) =>
    seedFocusSession(transaction, {
      plannedMin: 180,
      durationMin: choice / MINUTE_MS,
    }),
  logBrew,
  saveMix: (transaction, { choice, text }) =>
    createSoundMix(transaction, text, { rain: choice / DAY_MS }),
  changePalette: (transaction, { choice }) =>
    writeSettings(transaction, { paletteId: selectItem(PALETTE_IDS, choice) }),
};

const stepArbitrary = fc.record({
  actionName: fc.constantFrom(...Object.keys(USER_ACTIONS)),
  // Unordered times also cover a clock that is set backwards.
  now: fc.integer({ min: Date.UTC(2020, 0, 1), max: Date.UTC(2040, 0, 1) }),
  choice: fc.nat(DAY_MS),
  text: fc.string({
    unit: fc.oneof(
      fc.string({ unit: 'grapheme-composite', minLength: 1, maxLength: 1 }),
      fc.constantFrom('"', "'", '\\', '\n', '\r', '\t', '{', '\u2028', 'É'),
    ),
    minLength: 1,
    maxLength: 16,
  }),
});

test('export then restore reproduces every table after any sequence of user actions', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 60, size: 'max' }),
    async (steps) => {
      const services = createTestServices();
      const source = await createTestTransaction(services);
      seedEveryTable(source);
      for (const { actionName, now, ...input } of steps)
        USER_ACTIONS[actionName]({ ...source, now }, input);
      // No trash entry has expired at this time.
      const target = await startWithFiveCards({ now: Date.UTC(2020, 0, 1) });

      await restoreContent(target, (await exportFile({ ...source, services })).bytes);

      expect(dumpTables(target.database)).toEqual(dumpTables(source.database));
    },
  );

  await fc.assert(property, { seed: 20270301, numRuns: 30 });
});
