import { trashEntries } from '@/db/schema/trash';
import { findTrashEntry } from '@/db/trash/trash-entries';
import { DAY_MS } from '@/lib/time/units';

import { listRows, restartApp, selectItem } from './action-support';
import { cycleBackground, listBackups, restoreLocalBackup } from '../support/backup-runtime';

const CLOCK_CHANGES_DAYS = [0.01, 1, 8, 31, 400, -1, -400];
const RETENTION_MS = 30 * DAY_MS;

export function formatDataVersion({ generationId, commitCount }) {
  return `${generationId}/${commitCount}`;
}

export const DEVICE_ACTIONS = {
  restartApp,

  saveAutomaticBackup: ({ runtime }) => cycleBackground(runtime),

  async restoreLocalBackup(context, { target, option }) {
    const { runtime, model, cardStatesByVersion } = context;
    const kind = selectItem(['automatic', 'automatic', 'beforeRestore'], option);
    const backup = selectItem(await listBackups(runtime, kind), target);
    if (!backup) return;

    await restoreLocalBackup(runtime, backup);

    context.undoStack = [];
    model.cardStates = { ...cardStatesByVersion.get(formatDataVersion(backup.dataVersion)) };
  },

  changeClock(context, { option }) {
    const { database, lifecycle, services } = context.runtime;
    services.clock.advance(selectItem(CLOCK_CHANGES_DAYS, option) * DAY_MS);
    const expiredEntries = listRows(context, trashEntries).filter(
      ({ deletedAt }) => services.clock.now() - deletedAt >= RETENTION_MS,
    );

    lifecycle.emitTimeChange();

    const purgedIds = expiredEntries
      .map(({ id }) => id)
      .filter((id) => !findTrashEntry(database, id));
    const { deleteCards, listCards } = context.model;
    deleteCards(listCards(({ trashEntryId }) => purgedIds.includes(trashEntryId)));
  },
};
