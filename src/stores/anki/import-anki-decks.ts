import { findOrCreateDeckSet } from '@/db/anki/imported-cards';
import { buildContentColumns } from '@/db/cards/insert-cards';
import type { StagedCard } from '@/db/import/staged-cards';
import { i18n } from '@/i18n/i18n';
import { AnkiError } from '@/lib/import/anki/anki-error';
import { convertSchedule, isSuspended } from '@/lib/import/anki/convert-schedule';
import { createMediaImporter } from '@/lib/import/anki/media-importer';
import { buildSkippedExcerpt } from '@/lib/import/anki/notes/note-converter';
import { sumDeckCounts, type DeckPlan, type NoteCards } from '@/lib/import/anki/plan-decks';
import type { ConvertedNote, SkippedCards, SkippedMedia } from '@/lib/import/anki/types';
import type { ReportProgress } from '@/lib/jobs/report-progress';
import { runImportJob, type ImportResult, type ImportWriter } from '@/stores/import/import-job';

import type { AnkiPackage, AnkiRuntime } from './anki-package';

const BATCH_NOTE_COUNT = 100;
/** A card's text is written to staging, to the library and to the write-ahead log. */
const TEXT_COPY_COUNT = 3;

export type DeckSelection = { decks: DeckPlan[]; shouldKeepSchedule: boolean };
export type SkippedItems = { skippedCards: SkippedCards[]; skippedMedia: SkippedMedia[] };

type DeckImport = DeckSelection & { runtime: AnkiRuntime; ankiPackage: AnkiPackage };

/** Estimates the space from the selected share of the package's cards. */
function assertFreeSpace({ runtime, ankiPackage, decks }: DeckImport): void {
  const share =
    sumDeckCounts(decks, 'newCardCount') / sumDeckCounts(ankiPackage.decks, 'cardCount');
  const packageBytes = ankiPackage.file.sizeBytes + TEXT_COPY_COUNT * ankiPackage.collectionBytes;
  const requiredBytes = Math.ceil(share * packageBytes);
  const freeBytes = runtime.services.files.getFreeSpaceBytes();
  if (requiredBytes > freeBytes) {
    throw new AnkiError('noSpace', `requiredBytes ${requiredBytes} exceeds freeBytes ${freeBytes}`);
  }
}

function buildStagedCards(
  { runtime, ankiPackage, shouldKeepSchedule }: DeckImport,
  { content, cards }: ConvertedNote,
): StagedCard[] {
  const { clock, generateId } = runtime.services;
  const now = clock.now();
  const noteId = cards.length > 1 ? generateId() : null;
  const contentColumns = buildContentColumns(content);
  return cards.map(({ kind, variant, source }) => {
    const schedule = shouldKeepSchedule
      ? convertSchedule(source, ankiPackage.collectionCreatedAt, now)
      : null;
    return {
      id: generateId(),
      kind,
      variant,
      noteId,
      importKey: source.importKey,
      isSuspended: isSuspended(source),
      stage: schedule ? 'scheduled' : 'unstudied',
      createdAt: now,
      updatedAt: now,
      ...contentColumns,
      ...schedule,
    };
  });
}

async function stageDecks(
  deckImport: DeckImport,
  writer: ImportWriter,
  reportProgress: ReportProgress,
): Promise<SkippedItems> {
  const { ankiPackage, decks } = deckImport;
  const mediaImporter = createMediaImporter(ankiPackage.archive, writer.writeMedia);
  const skippedCards: SkippedCards[] = [];
  const cardTotal = sumDeckCounts(decks, 'newCardCount');
  let processedCount = 0;

  async function convertBatch(batch: NoteCards[]): Promise<StagedCard[]> {
    const conversion = await ankiPackage.convertNotes(batch);
    skippedCards.push(...conversion.skippedCards);
    processedCount += conversion.skippedCards.length;
    await reportProgress(processedCount / cardTotal);

    const stagedCards: StagedCard[] = [];
    for (const note of conversion.notes) {
      const { content, cards } = note;
      const result = await mediaImporter.importNoteMedia(note);
      if (typeof result === 'string') {
        const excerpt = buildSkippedExcerpt(content.front || content.back);
        skippedCards.push({ reason: result, cardCount: cards.length, excerpt });
      } else {
        stagedCards.push(...buildStagedCards(deckImport, { content: result, cards }));
      }
      processedCount += cards.length;
      await reportProgress(processedCount / cardTotal);
    }
    return stagedCards;
  }

  for (const deck of decks) {
    const appendCards = writer.openSet((transaction) => findOrCreateDeckSet(transaction, deck));
    for (let index = 0; index < deck.newNotes.length; index += BATCH_NOTE_COUNT) {
      appendCards(await convertBatch(deck.newNotes.slice(index, index + BATCH_NOTE_COUNT)));
    }
  }
  return { skippedCards, skippedMedia: mediaImporter.skippedMedia };
}

/** Adds the new cards of the selected decks to the library, with their media. */
export function importAnkiDecks(
  runtime: AnkiRuntime,
  ankiPackage: AnkiPackage,
  selection: DeckSelection,
): Promise<ImportResult<SkippedItems>> {
  const deckImport = { runtime, ankiPackage, ...selection };
  const title = i18n.t('anki.importing', { count: sumDeckCounts(selection.decks, 'newCardCount') });
  return runImportJob(runtime, title, async (writer, reportProgress) => {
    assertFreeSpace(deckImport);
    return stageDecks(deckImport, writer, reportProgress);
  });
}
