import { cards, folders, sets, srsStates } from '@/db/schema/library';
import { insertRows } from '@/db/sql/insert-rows';
import { buildCardSearchText } from '@/lib/search/normalize-search-text';

export const LEARNING_CARD = { stage: 'studied', masteryLevel: 'learning' };
export const KNOWN_CARD = { stage: 'studied', masteryLevel: 'known' };
export const MISSED_CARD = { ...LEARNING_CARD, missBitmask: 1, isWeak: true };

/** Returns `cardCount` cards from "Question 1" / "Answer 1" upward, each with `overrides`. */
export function buildCards(cardCount, overrides = {}) {
  return Array.from({ length: cardCount }, (_, index) => ({
    front: `Question ${index + 1}`,
    back: `Answer ${index + 1}`,
    ...overrides,
  }));
}

export function buildDueCards(cardCount) {
  return buildCards(cardCount, { srs: {} });
}

export function buildSrsState(overrides = {}) {
  return {
    cardId: 'card-1',
    ease: 2.5,
    intervalDays: 0,
    reps: 0,
    lapses: 0,
    dueAt: 0,
    lastGrade: null,
    state: 'new',
    ...overrides,
  };
}

/**
 * Inserts a set, its folder if absent, and its cards, whose identifiers are `<id>-card-<n>` from 1.
 * A card with an `srs` object is in review and due now, unless `srs` overrides `dueAt`.
 */
export function seedSet({ database, now }, options = {}) {
  const {
    id = 'set-1',
    name = 'Cell structure',
    folderId = 'folder-1',
    folderName = 'Biology',
    cards: cardOptions = [],
    ...setOverrides
  } = options;
  const timestamps = { createdAt: now, updatedAt: now };
  const sortIndex = database.select().from(folders).all().length;
  database
    .insert(folders)
    .values({ id: folderId, name: folderName, sortIndex, createdAt: now })
    .onConflictDoNothing()
    .run();
  database
    .insert(sets)
    .values({
      id,
      folderId,
      name,
      defaultFormat: 'auto',
      flockSize: 20,
      ...timestamps,
      ...setOverrides,
    })
    .run();

  const cardRows = [];
  const srsStateRows = [];
  cardOptions.forEach(({ srs, stage = 'unstudied', ...card }, position) => {
    const row = {
      id: `${id}-card-${position + 1}`,
      setId: id,
      position,
      stage: srs ? 'scheduled' : stage,
      searchText: buildCardSearchText(card),
      ...timestamps,
      ...card,
    };
    cardRows.push(row);
    if (srs) srsStateRows.push(buildSrsState({ cardId: row.id, setId: id, dueAt: now, ...srs }));
  });
  insertRows(database, cards, cardRows);
  insertRows(database, srsStates, srsStateRows);
}

/** Inserts "Cell structure" (`set-1`) in the folder "Biology", and "Verbs" (`set-2`) in "French". */
export function seedTwoFolders(transaction, { biologyCards = [], frenchCards = [] } = {}) {
  seedSet(transaction, { cards: biologyCards });
  seedSet(transaction, {
    id: 'set-2',
    name: 'Verbs',
    folderId: 'folder-2',
    folderName: 'French',
    cards: frenchCards,
  });
}
