import { and, count, eq, sql, type Placeholder, type SQL } from 'drizzle-orm';

import { listCardIds } from '@/db/cards/cards';
import type { Database } from '@/db/database';
import { cards, sets } from '@/db/schema/library';
import { countRows } from '@/db/sql/count-rows';
import { listValues } from '@/db/sql/json-results';
import { prepareOnce } from '@/db/sql/prepare-once';
import type { MasteryCounts, MasteryLevel } from '@/lib/study/mastery';

export type CardFilter = MasteryLevel | 'all' | 'active' | 'weak' | 'starred' | 'suspended';

function matchMasteryLevel(masteryLevel: MasteryLevel | Placeholder): SQL | undefined {
  return and(eq(cards.isSuspended, false), eq(cards.masteryLevel, masteryLevel));
}

/** A suspended card matches only `all` and `suspended`. */
function matchFilter(filter: CardFilter): SQL | undefined {
  // SQLite uses a partial index only when the condition repeats its expression. The negation keeps
  // it from choosing `cards_by_mastery` instead.
  const isActive = sql`not ${cards.isSuspended}`;
  switch (filter) {
    case 'all':
      return undefined;
    case 'active':
      return isActive;
    case 'weak':
      return and(sql`${cards.isWeak}`, isActive);
    case 'starred':
      return and(sql`${cards.isStarred}`, isActive);
    case 'suspended':
      return eq(cards.isSuspended, true);
    default:
      return matchMasteryLevel(filter);
  }
}

export function matchSetCards(setId: string, filter: CardFilter): SQL | undefined {
  return and(eq(cards.setId, setId), matchFilter(filter));
}

export function countFilteredCards(database: Database, setId: string, filter: CardFilter): number {
  return countRows(database, cards, matchSetCards(setId, filter));
}

const getLevelCountQuery = prepareOnce((database) =>
  database
    .select({ cardCount: count() })
    .from(cards)
    .where(
      and(
        eq(cards.setId, sql.placeholder('setId')),
        matchMasteryLevel(sql.placeholder('masteryLevel')),
      ),
    )
    .prepare(),
);

/** Suspended cards are not counted. */
export function getMasteryCounts(database: Database, setId: string): MasteryCounts {
  const countLevel = (masteryLevel: MasteryLevel): number =>
    getLevelCountQuery(database).get({ setId, masteryLevel })?.cardCount ?? 0;
  return { new: countLevel('new'), learning: countLevel('learning'), known: countLevel('known') };
}

export function listSetCardIds(database: Database, setId: string, filter: CardFilter): string[] {
  return listCardIds(database, matchSetCards(setId, filter));
}

export function hasActiveCards(database: Database, setId: string): boolean {
  return listCardIds(database, matchSetCards(setId, 'active'), 1).length > 0;
}

/** Returns the identifiers of the matching cards of `folderId` in library order. */
export function listFolderCardIds(
  database: Database,
  folderId: string,
  filter: CardFilter,
): string[] {
  // A cross join fixes the loop order, so SQLite reads only the sets of the folder.
  const query = database
    .select({ id: cards.id })
    .from(sets)
    .crossJoin(cards)
    .where(and(eq(sets.folderId, folderId), eq(cards.setId, sets.id), matchFilter(filter)))
    .orderBy(sets.sortIndex, sets.createdAt, sets.id, cards.position);
  return listValues(database, query);
}
