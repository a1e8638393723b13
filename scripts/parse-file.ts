import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { listCards } from '@/db/cards/cards';
import { buildContentColumns } from '@/db/cards/insert-cards';
import { findSet } from '@/db/library/sets';
import {
  describeAnkiFailure,
  describeSkippedCards,
  describeSkippedMedia,
} from '@/i18n/describe-anki-import';
import { describeNotesFailure } from '@/i18n/describe-notes-failure';
import type { CardContent } from '@/lib/cards/card-content';
import { listCardVariants } from '@/lib/cards/card-variants';
import { renderCard } from '@/lib/cards/render-card';
import type { ReadableFile } from '@/lib/files/readable-file';
import { isAnkiPackageName } from '@/lib/import/anki/anki-file-name';
import { TooManyCardsError } from '@/lib/import/import-limits';
import { parseNotes } from '@/lib/import/parse-notes';
import { NotesFileError } from '@/lib/import/read-notes-error';
import { readNotesFile } from '@/lib/import/read-notes-file';
import { MAX_IMPORT_CARD_COUNT } from '@/lib/limits';
import { buildMediaFileName } from '@/lib/media/media-file-name';
import { createAnkiImportStore } from '@/stores/anki/anki-import-store';

import { createNodeDatabase } from '../dev/node-database';
import { createNodeImportRuntime, openNodeFile } from '../dev/node-import-runtime';

// Usage: npx tsx scripts/parse-file.ts FILE
// Prints as JSON the cards that importing FILE would save, or the refusal with exit status 1.

type PrintedCard = Pick<CardContent, 'front' | 'back'> & Partial<CardContent>;
type Output = { sets: { name: string; cards: PrintedCard[] }[]; skipped: unknown[] };

function formatFailure({ title, message }: { title: string; message: string }): string {
  return `${title}. ${message}`;
}

function describeError(error: Error): string {
  if (error instanceof NotesFileError) return formatFailure(describeNotesFailure(error.failure));
  if (!(error instanceof TooManyCardsError)) return error.message;
  return `One import holds up to ${MAX_IMPORT_CARD_COUNT.toLocaleString('en')} cards.`;
}

/** Returns the sides as a student sees them, so each cloze sibling has its own blank. */
function describeCard(card: CardContent): PrintedCard {
  const { topic, prompt, answer } = renderCard(card);
  return {
    front: prompt.text,
    back: answer.text,
    topic: topic || undefined,
    kind: card.kind === 'basic' ? undefined : card.kind,
    frontMedia: prompt.media.length > 0 ? prompt.media : undefined,
    backMedia: answer.media.length > 0 ? answer.media : undefined,
  };
}

/** Imports every deck of `file` into an in-memory library. */
async function parseAnkiPackage(file: ReadableFile): Promise<Output> {
  const { database } = await createNodeDatabase();
  const store = createAnkiImportStore(createNodeImportRuntime(database));
  await store.getState().openPackage(file);
  const { step: openedStep, importDecks } = store.getState();
  if (openedStep.kind === 'selecting') {
    await importDecks({ decks: openedStep.ankiPackage.decks, shouldKeepSchedule: true });
  }

  const { step } = store.getState();
  if (step.kind === 'failed') throw new Error(formatFailure(describeAnkiFailure(step.failure)));
  if (step.kind !== 'finished') throw new Error(`The import stopped at step "${step.kind}"`);
  const { setIds, cardCount, skippedCards, skippedMedia } = step.report;
  return {
    sets: [...setIds].map((setId) => ({
      name: findSet(database, setId)?.name ?? '',
      cards: listCards(database, setId, cardCount).map(describeCard),
    })),
    skipped: [...describeSkippedCards(skippedCards), ...describeSkippedMedia(skippedMedia)],
  };
}

async function parseNotesFile(file: ReadableFile): Promise<Output> {
  const { sections } = await readNotesFile(file, {
    reportProgress: async () => {},
    storeImage: async (sourceName) => buildMediaFileName(randomUUID(), sourceName),
  });
  const results = sections.map(({ name, text }) => ({ ...parseNotes(text, 'auto'), name }));
  return {
    sets: results.map(({ name, cards: notes }) => ({
      name: name || path.parse(file.name).name,
      cards: notes.flatMap((note) =>
        listCardVariants(note).map((variant) =>
          describeCard({ ...buildContentColumns(note), ...variant }),
        ),
      ),
    })),
    skipped: results.flatMap(({ skippedLines }) => skippedLines),
  };
}

async function parseFile(filePath: string | undefined): Promise<Output> {
  if (filePath === undefined) throw new Error('Usage: npx tsx scripts/parse-file.ts FILE');
  const file = openNodeFile(filePath);
  return isAnkiPackageName(file.name) ? parseAnkiPackage(file) : parseNotesFile(file);
}

parseFile(process.argv[2]).then(
  (output) => console.log(JSON.stringify(output, null, 2)),
  (error: Error) => {
    console.error(describeError(error));
    process.exitCode = 1;
  },
);
