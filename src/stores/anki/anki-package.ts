import { listImportedCards } from '@/db/anki/imported-cards';
import type { Database } from '@/db/database';
import type { ReadableFile } from '@/lib/files/readable-file';
import { AnkiError } from '@/lib/import/anki/anki-error';
import { openAnkiArchive, type AnkiArchive } from '@/lib/import/anki/archive/anki-archive';
import { readCards, readCreationTime, readNotes } from '@/lib/import/anki/collection/read-cards';
import { readCatalog } from '@/lib/import/anki/collection/read-catalog';
import { createNoteConverter, type Conversion } from '@/lib/import/anki/notes/note-converter';
import { planDecks, type DeckPlan, type NoteCards } from '@/lib/import/anki/plan-decks';
import type { AnkiCard } from '@/lib/import/anki/types';
import { scaleProgress, type ReportProgress } from '@/lib/jobs/report-progress';
import type { Files } from '@/services/files/files';
import type {
  ScratchConnection,
  ScratchDatabases,
} from '@/services/scratch-database/scratch-databases';
import type { ImportRuntime } from '@/stores/import/import-job';

const LOOKUP_CARD_COUNT = 2000;

export type AnkiRuntime = ImportRuntime & {
  services: { files: Pick<Files, 'getFreeSpaceBytes'>; scratchDatabases: ScratchDatabases };
};

/** An open package. Its collection occupies a scratch file until `close`. */
export type AnkiPackage = {
  file: ReadableFile;
  archive: AnkiArchive;
  collectionBytes: number;
  collectionCreatedAt: number;
  decks: DeckPlan[];
  /** Reads the fields of `notes` and converts their cards. */
  convertNotes: (notes: NoteCards[]) => Promise<Conversion>;
  close: () => Promise<void>;
};

async function unpackCollection(
  scratchDatabases: ScratchDatabases,
  archive: AnkiArchive,
  reportProgress: ReportProgress,
): Promise<ScratchConnection & { collectionBytes: number }> {
  let collectionBytes = 0;
  const connection = await scratchDatabases.open((appendChunk) =>
    archive.streamCollection((chunk) => {
      try {
        appendChunk(chunk);
      } catch (error) {
        throw new AnkiError('noSpace', `a write failed at offset ${collectionBytes}: ${error}`);
      }
      collectionBytes += chunk.length;
    }, reportProgress),
  );
  return { ...connection, collectionBytes };
}

/** Maps the key of each of `cards` that the library holds to its set. */
async function findImportedSetIds(
  database: Database,
  cards: AnkiCard[],
  reportProgress: ReportProgress,
): Promise<Map<string, string>> {
  const setIds = new Map<string, string>();
  for (let index = 0; index < cards.length; index += LOOKUP_CARD_COUNT) {
    const importKeys = cards.slice(index, index + LOOKUP_CARD_COUNT).map((card) => card.importKey);
    for (const { importKey, setId } of listImportedCards(database, importKeys)) {
      if (importKey !== null) setIds.set(importKey, setId);
    }
    await reportProgress(index / cards.length);
  }
  return setIds;
}

/** Unpacks the collection of `file` and lists its decks. `getAnkiFailure` explains a rejection. */
export async function openAnkiPackage(
  { database, services }: AnkiRuntime,
  file: ReadableFile,
  reportProgress: ReportProgress,
): Promise<AnkiPackage> {
  const archive = await openAnkiArchive(file);
  const { selectRows, close, collectionBytes } = await unpackCollection(
    services.scratchDatabases,
    archive,
    scaleProgress(reportProgress, 0, 0.6),
  );

  try {
    const { noteTypes, deckPaths } = await readCatalog(selectRows);
    const collectionCreatedAt = await readCreationTime(selectRows);
    const cards = await readCards(selectRows, scaleProgress(reportProgress, 0.6, 0.9));
    const setIds = await findImportedSetIds(database, cards, scaleProgress(reportProgress, 0.9, 1));
    const decks = planDecks(cards, deckPaths, setIds);
    const convertNote = createNoteConverter(noteTypes);

    async function convertNotes(notes: NoteCards[]): Promise<Conversion> {
      const noteIds = notes.map(({ noteId }) => noteId);
      const notesById = await readNotes(selectRows, noteIds);
      const conversions = notes.map(({ noteId, cards: noteCards }) => {
        const note = notesById.get(noteId);
        if (!note) throw new AnkiError('damaged', `note ${noteId} is absent`);
        return convertNote(note, noteCards);
      });
      return {
        notes: conversions.flatMap((conversion) => conversion.notes),
        skippedCards: conversions.flatMap((conversion) => conversion.skippedCards),
      };
    }

    return { file, archive, collectionBytes, collectionCreatedAt, decks, convertNotes, close };
  } catch (error) {
    await close();
    throw error;
  }
}
