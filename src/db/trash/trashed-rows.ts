import { inArray, type SQL } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { trashedCards, trashedSrsStates } from '@/db/schema/trash';
import { listRowIds, matchRowIds } from '@/db/sql/row-ids';

type TrashedRowFilters = { cardFilter: SQL; srsStateFilter: SQL };

/** Matches the trashed cards `cardRowIds` and their review states. */
export function matchTrashedRows(database: Database, cardRowIds: number[]): TrashedRowFilters {
  const cardFilter = matchRowIds(trashedCards, cardRowIds);
  const cardIds = database.select({ id: trashedCards.id }).from(trashedCards).where(cardFilter);
  const srsStateRowIds = listRowIds(
    database,
    trashedSrsStates,
    inArray(trashedSrsStates.cardId, cardIds),
  );
  return { cardFilter, srsStateFilter: matchRowIds(trashedSrsStates, srsStateRowIds) };
}

export function deleteTrashedRows(
  database: Database,
  { cardFilter, srsStateFilter }: TrashedRowFilters,
): void {
  database.delete(trashedSrsStates).where(srsStateFilter).run();
  database.delete(trashedCards).where(cardFilter).run();
}
