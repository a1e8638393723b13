import { buildCardRows } from '@/db/cards/insert-cards';
import type { ResolveSetId } from '@/db/import/staged-cards';
import type { NoteDraft } from '@/lib/cards/card-content';

import { runImportJob, type ImportResult, type ImportRuntime } from './import-job';

const BATCH_NOTE_COUNT = 200;

type NotesImport = {
  /** The title of the progress dialog. */
  title: string;
  /** The files that they name are already in `MediaStorage`. */
  notes: readonly NoteDraft[];
  /** The `hasReverseCards` of the set. */
  hasReverse: boolean;
  resolveSetId: ResolveSetId;
};

/** Appends the cards of `notes` to one set. */
export function runNotesImportJob(
  runtime: ImportRuntime,
  { title, notes, hasReverse, resolveSetId }: NotesImport,
): Promise<ImportResult> {
  const { clock, generateId } = runtime.services;
  const context = { now: clock.now(), generateId };

  return runImportJob(runtime, title, async (writer, reportProgress) => {
    const appendCards = writer.openSet(resolveSetId);
    for (let index = 0; index < notes.length; index += BATCH_NOTE_COUNT) {
      await reportProgress(index / notes.length);
      const batch = notes.slice(index, index + BATCH_NOTE_COUNT);
      appendCards(batch.flatMap((note) => buildCardRows(context, note, hasReverse)));
    }
  });
}
