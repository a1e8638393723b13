import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { cardColumns } from './columns/card-columns';
import { srsStateColumns } from './columns/srs-state-columns';

// These tables hold the rows of the running import, and are no part of a backup. Until the import
// is published, `setId` is a placeholder and `position` counts from 0 in each set.

export const stagedCards = sqliteTable(
  'staged_cards',
  { id: text('id').notNull(), setId: text('set_id').notNull(), ...cardColumns },
  (table) => [index('staged_cards_by_set').on(table.setId)],
);

export const stagedSrsStates = sqliteTable(
  'staged_srs_states',
  { cardId: text('card_id').notNull(), ...srsStateColumns },
  (table) => [index('staged_srs_states_by_set').on(table.setId)],
);
