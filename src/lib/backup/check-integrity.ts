import { BackupError, type ValueCause, type ValuePath } from './backup-error';
import type { Backup } from './backup-schema';
import type { LibraryRecords } from './library-schema';

/** Refuses the first of `records` that fails `isValid`. `path` locates the array. */
function checkRecords<Row>(
  records: Row[],
  { cause, path, field }: { cause: ValueCause; path: ValuePath; field: string },
  isValid: (record: Row) => boolean,
): void {
  const index = records.findIndex((record) => !isValid(record));
  if (index !== -1) throw new BackupError({ cause, path: [...path, index, field] });
}

/** Adds the `field` of each record to `ids` and returns `ids`. Refuses a value that it contains. */
function collectUniqueIds<Field extends string>(
  records: Record<Field, string>[],
  field: Field,
  path: ValuePath,
  ids: Set<string> = new Set(),
): Set<string> {
  records.forEach(({ [field]: id }, index) => {
    if (ids.has(id)) throw new BackupError({ cause: 'duplicateId', path: [...path, index, field] });
    ids.add(id);
  });
  return ids;
}

function checkReferences<Field extends string>(
  records: Record<Field, string | null>[],
  field: Field,
  path: ValuePath,
  targetIds: ReadonlySet<string>,
): void {
  checkRecords(
    records,
    { cause: 'danglingReference', path, field },
    ({ [field]: id }) => id === null || targetIds.has(id),
  );
}

/** Adds the identifiers of `cards` to `allCardIds`. */
function checkLibrary(
  { folders, sets, cards, srsStates }: LibraryRecords,
  path: ValuePath,
  allCardIds: Set<string>,
): void {
  const setsPath = [...path, 'sets'];
  const cardsPath = [...path, 'cards'];
  const srsStatesPath = [...path, 'srsStates'];

  const folderIds = collectUniqueIds(folders, 'id', [...path, 'folders']);
  const setIds = collectUniqueIds(sets, 'id', setsPath);
  collectUniqueIds(cards, 'id', cardsPath, allCardIds);
  const scheduledCardIds = collectUniqueIds(srsStates, 'cardId', srsStatesPath);

  checkReferences(sets, 'folderId', setsPath, folderIds);
  checkReferences(cards, 'setId', cardsPath, setIds);
  checkReferences(srsStates, 'cardId', srsStatesPath, new Set(cards.map(({ id }) => id)));
  checkRecords(
    cards,
    { cause: 'stageMismatch', path: cardsPath, field: 'stage' },
    ({ id, stage }) => scheduledCardIds.has(id) === (stage === 'scheduled'),
  );
}

/** @throws BackupError for the first duplicate identifier, dangling reference or wrong `stage`. */
export function checkIntegrity(backup: Backup): void {
  // A trash entry holds copies of its folders and sets, but each card exists once in the backup.
  const allCardIds = new Set<string>();
  checkLibrary(backup, [], allCardIds);
  backup.trashEntries.forEach(({ contents }, index) =>
    checkLibrary(contents, ['trashEntries', index, 'contents'], allCardIds),
  );

  collectUniqueIds(backup.trashEntries, 'id', ['trashEntries']);
  collectUniqueIds(backup.studySessions, 'id', ['studySessions']);
  collectUniqueIds(backup.readingSessions, 'id', ['readingSessions']);
  collectUniqueIds(backup.focusSessions, 'id', ['focusSessions']);
  collectUniqueIds(backup.dayActivities, 'date', ['dayActivities']);
  collectUniqueIds(backup.brewLogs, 'id', ['brewLogs']);
  collectUniqueIds(backup.soundMixes, 'id', ['soundMixes']);

  const setIds = new Set(backup.sets.map(({ id }) => id));
  checkReferences(backup.studySessions, 'setId', ['studySessions'], setIds);
}
