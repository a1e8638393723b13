import { eq, exists, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { cards, sets, type CardSet } from '@/db/schema/library';
import { prepareOnce } from '@/db/sql/prepare-once';
import { DEFAULT_STUDY_OPTIONS, type StudyOptions } from '@/lib/study/study-options';

const getStudySetQuery = prepareOnce((database) => {
  const setId = sql.placeholder('setId');
  const setCards = database.select({ id: cards.id }).from(cards).where(eq(cards.setId, setId));
  return database
    .select({ set: sets, hasCards: exists(setCards).mapWith(Boolean) })
    .from(sets)
    .where(eq(sets.id, setId))
    .prepare();
});

export function findStudySet(
  database: Database,
  setId: string,
): { set: CardSet; hasCards: boolean } | undefined {
  return getStudySetQuery(database).get({ setId });
}

const getOptionsQuery = prepareOnce((database) => {
  const { shouldHideAnswer, shouldSwapSides, isFlipMode, isFirstLetterMode, shouldShuffle } = sets;
  return database
    .select({ shouldHideAnswer, shouldSwapSides, isFlipMode, isFirstLetterMode, shouldShuffle })
    .from(sets)
    .where(eq(sets.id, sql.placeholder('setId')))
    .prepare();
});

/** Returns the default options without a `setId`, and for a deleted set. */
export function readStudyOptions(database: Database, setId: string | undefined): StudyOptions {
  if (setId === undefined) return DEFAULT_STUDY_OPTIONS;
  return getOptionsQuery(database).get({ setId }) ?? DEFAULT_STUDY_OPTIONS;
}
