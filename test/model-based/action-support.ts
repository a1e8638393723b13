import { createFolder } from '@/db/library/folders';
import { createSet } from '@/db/library/sets';
import { sets } from '@/db/schema/library';

import { restartRuntime } from '../support/test-runtime';

/** Returns `undefined` when `items` is empty. */
export function selectItem(items, choice) {
  return items[choice % items.length];
}

export function listRows({ runtime }, table) {
  return runtime.database.select().from(table).all();
}

/** Creates the first set when the library has none. */
export function selectSet(context, choice) {
  if (listRows(context, sets).length === 0) {
    context.runtime.commit((transaction) =>
      createSet(transaction, createFolder(transaction, 'Biology'), 'Birds'),
    );
  }
  return selectItem(listRows(context, sets), choice);
}

/** Returns an action that applies `runAction` to one card of the library, if it has any. */
export function createCardAction(runAction) {
  return (context, input) => {
    const card = selectItem(context.model.listLibraryCards(), input.target);
    return card && runAction(context, card, input);
  };
}

/** Stores a file that holds its own name, and resolves to that name. */
export async function storePicture({ runtime: { services } }) {
  const fileName = `${services.generateId()}.jpg`;
  await services.mediaStorage.writeFile(fileName, Uint8Array.from(Buffer.from(fileName)));
  return fileName;
}

export async function restartApp(context) {
  context.undoStack = [];
  context.runtime = await restartRuntime(context.runtime);
}
