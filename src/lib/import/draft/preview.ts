import type { NoteDraft } from '@/lib/cards/card-content';
import { listCardVariants } from '@/lib/cards/card-variants';
import type { Steps } from '@/lib/jobs/steps';
import { MAX_IMPORT_CARD_COUNT } from '@/lib/limits';

import {
  createNoteGroup,
  indexCorrections,
  type Correction,
  type NoteLocation,
} from './corrections';
import { hasAnswer } from './note-edits';
import { createEmptyParse, type ParsedDraft } from './parse-draft';
import { SOURCES_PER_STEP, type Source } from './sources';

/** A note as it would be saved. */
export type Entry = NoteLocation & {
  kind: 'entry';
  key: string;
  lineIndex: number;
  note: NoteDraft;
  /** One per cloze deletion, and two for a note with a reverse card. */
  cardCount: number;
  /** `repeat` equals an earlier entry, and `existing` equals a card of the destination set. */
  flag: 'noAnswer' | 'repeat' | 'existing' | null;
};

export type SkippedSource = Extract<Source, { kind: 'skippedLine' }>;

export type Preview = {
  parsedDraft: ParsedDraft;
  entries: Entry[];
  /** The skipped lines that the user has not made into cards. */
  skippedSources: SkippedSource[];
};

/** What the preview needs to know of the set that receives the cards. */
type DestinationContent = { hasReverse: boolean; contentKeys: ReadonlySet<string> };

export function createEmptyPreview(parsedDraft: ParsedDraft): Preview {
  return { parsedDraft, entries: [], skippedSources: [] };
}

/** Two notes with equal keys make the same cards. */
export function getContentKey(note: NoteDraft): string {
  const { topic = '', front, back, frontMedia = [], backMedia = [] } = note;
  return [topic, front, back, frontMedia.join(), backMedia.join()].join('\0');
}

function* flagEntries(entries: Entry[], existingKeys: ReadonlySet<string>): Steps<void> {
  const earlierKeys = new Set<string>();
  const unansweredEntries: Entry[] = [];
  for (const [index, entry] of entries.entries()) {
    if (index % SOURCES_PER_STEP === 0) yield index / entries.length;
    const contentKey = getContentKey(entry.note);
    if (earlierKeys.has(contentKey)) entry.flag = 'repeat';
    else if (existingKeys.has(contentKey)) entry.flag = 'existing';
    earlierKeys.add(contentKey);
    if (!hasAnswer(entry.note)) unansweredEntries.push(entry);
  }
  // Notes without any answer are a list of prompts, not a list of faults.
  if (unansweredEntries.length === entries.length) return;
  for (const entry of unansweredEntries) entry.flag = 'noAnswer';
}

/** Applies `corrections` to `parsedDraft` and flags the entries that the user should check. */
export function* buildPreview(
  parsedDraft: ParsedDraft,
  corrections: Correction[],
  { hasReverse, contentKeys }: DestinationContent,
): Steps<Preview> {
  const { sources, format } = parsedDraft;
  const correctionsByKey = indexCorrections(corrections, sources);
  const preview = createEmptyPreview(parsedDraft);
  let totalCardCount = 0;

  for (const [index, source] of sources.entries()) {
    if (index % SOURCES_PER_STEP === 0) yield index / sources.length;
    const correction = correctionsByKey.get(source.key);
    if (correction && correction.sourceKeys[0] !== source.key) continue;
    if (!correction && source.kind === 'skippedLine') preview.skippedSources.push(source);

    const group = createNoteGroup(source, correction);
    group.notes.forEach((note, noteIndex) => {
      const cardCount = listCardVariants(note, hasReverse).length;
      totalCardCount += cardCount;
      preview.entries.push({
        kind: 'entry',
        key: `${noteIndex}/${source.key}`,
        lineIndex: source.lineIndex,
        group,
        noteIndex,
        note,
        cardCount,
        flag: null,
      });
    });
    if (totalCardCount > MAX_IMPORT_CARD_COUNT) {
      return createEmptyPreview(createEmptyParse('tooManyCards', format));
    }
  }
  yield* flagEntries(preview.entries, contentKeys);
  return preview;
}
