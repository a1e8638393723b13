import { moveCardsInSteps } from '@/db/cards/card-order';
import { moveFolderToTrashInSteps, moveSetToTrashInSteps } from '@/db/trash/move-to-trash';
import { purgeTrashEntriesInSteps } from '@/db/trash/purge-trash';
import { restoreFromTrashInSteps } from '@/db/trash/restore-from-trash';
import { runSteps } from '@/lib/jobs/steps';

function removePauses(writeInSteps) {
  return (...parameters) => runSteps(writeInSteps(...parameters));
}

export const moveCards = removePauses(moveCardsInSteps);
export const moveFolderToTrash = removePauses(moveFolderToTrashInSteps);
export const moveSetToTrash = removePauses(moveSetToTrashInSteps);
export const purgeTrashEntries = removePauses(purgeTrashEntriesInSteps);
export const restoreFromTrash = removePauses(restoreFromTrashInSteps);
