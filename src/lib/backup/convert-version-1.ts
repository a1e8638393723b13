import * as v from 'valibot';

import { groupItems } from '@/lib/collection/group-items';

import { parseBackupValue } from './parse-backup-value';

/** A front that numbers its card: "Item 2", "Verse 2", "Part 2" or "Psalm 23:2". */
const SEQUENCE_FRONT = /(?:^(?:item|verse|part) |\d:)(\d{1,9})$/i;

// These schemas name only the fields that the conversion reads. Validation checks the rest.
const recordsSchema = v.array(v.looseObject({}));
const librarySchema = v.object({
  folders: recordsSchema,
  sets: v.array(v.looseObject({ id: v.string(), resumeCardIndex: v.number() })),
  cards: v.array(
    v.looseObject({ id: v.string(), setId: v.string(), position: v.number(), front: v.string() }),
  ),
  srsStates: v.array(v.looseObject({ cardId: v.string() })),
});
const version1Schema = v.object({
  settings: v.object({ studyOptions: v.optional(v.record(v.string(), v.boolean()), {}) }),
  ...librarySchema.entries,
  trashEntries: v.array(v.looseObject({ id: v.string(), contents: librarySchema })),
  studySessions: recordsSchema,
  readingSessions: recordsSchema,
  focusSessions: recordsSchema,
  dayActivities: recordsSchema,
  brewLogs: recordsSchema,
  soundMixes: recordsSchema,
});

type Library = v.InferOutput<typeof librarySchema>;

function convertCards({ cards, srsStates }: Library): object[] {
  const lastGrades = new Map(srsStates.map(({ cardId, lastGrade }) => [cardId, lastGrade]));
  return cards.map((card) => {
    const lastGrade = lastGrades.get(card.id);
    const isWeak = lastGrade === 'again';
    const studiedLevel = lastGrade && !isWeak ? 'known' : 'learning';
    const sequenceDigits = SEQUENCE_FRONT.exec(card.front)?.[1];
    return {
      ...card,
      masteryLevel: card.stage === 'unstudied' ? 'new' : studiedLevel,
      missBitmask: Number(isWeak),
      isWeak,
      sequenceNumber: sequenceDigits === undefined ? null : Number(sequenceDigits),
    };
  });
}

/** Returns a function that gives a set the global `studyOptions` and its resume card. */
function createSetConverter(
  { cards }: Pick<Library, 'cards'>,
  studyOptions: object,
): (set: Library['sets'][number]) => object {
  const orderedCards = [...cards].sort((first, second) => first.position - second.position);
  const cardsBySetId = groupItems(orderedCards, (card) => card.setId);
  return (set) => ({
    ...studyOptions,
    ...set,
    resumeCardId: cardsBySetId.get(set.id)?.[set.resumeCardIndex]?.id ?? null,
  });
}

/**
 * Returns the tables of a version 1 backup with the values that migration 0001 derives.
 * @throws BackupError when a field that the conversion reads is invalid.
 */
export function convertVersion1(input: unknown): Record<string, object[]> {
  const { settings, trashEntries, ...tables } = parseBackupValue(version1Schema, input);
  const convertSets = (library: Library): object[] =>
    library.sets.map(createSetConverter(library, settings.studyOptions));
  const listTrashedRecords = (listRecords: (library: Library) => object[]): object[] =>
    trashEntries.flatMap(({ id, contents }) =>
      listRecords(contents).map((record) => ({ ...record, entryId: id })),
    );

  return {
    ...tables,
    sets: convertSets(tables),
    cards: convertCards(tables),
    trashEntries,
    trashedFolders: listTrashedRecords(({ folders }) => folders),
    trashedSets: listTrashedRecords(convertSets),
    trashedCards: listTrashedRecords(convertCards),
    trashedSrsStates: listTrashedRecords(({ srsStates }) => srsStates),
  };
}
