import type { NoteDraft } from '@/lib/cards/card-content';

import type { ImportDraft } from './import-draft';
import { canSwapSides, joinNotes, swapSides } from './note-edits';
import type { Source } from './sources';

/**
 * Replaces the sources `sourceKeys` with `notes`, and applies only while all of them exist. A note
 * without `topic` follows the topic of the first source.
 */
export type Correction = ImportDraft['corrections'][number];

/** The notes that currently stand for one source, or for several that the user joined. */
type NoteGroup = Correction & { sourceTopic: string; isCorrected: boolean };

export type NoteLocation = { group: NoteGroup; noteIndex: number };

/** Maps the key of each corrected source to its correction. */
export function indexCorrections(
  corrections: Correction[],
  sources: Source[],
): Map<string, Correction> {
  const correctedKeys = new Set(corrections.flatMap(({ sourceKeys }) => sourceKeys));
  if (correctedKeys.size === 0) return new Map();
  const correctedSources = sources.filter(({ key }) => correctedKeys.has(key));
  const presentKeys = new Set(correctedSources.map(({ key }) => key));
  return new Map(
    corrections
      .filter(({ sourceKeys }) => sourceKeys.every((key) => presentKeys.has(key)))
      .flatMap((correction) => correction.sourceKeys.map((key) => [key, correction])),
  );
}

export function createNoteGroup(source: Source, correction?: Correction): NoteGroup {
  const sourceNotes = source.kind === 'card' ? [source.note] : [];
  const { topic: sourceTopic = '', front: sourceFront = '', back } = sourceNotes[0] ?? {};
  if (!correction) {
    const sourceKeys = [source.key];
    return { sourceKeys, sourceFront, sourceTopic, notes: sourceNotes, isCorrected: false };
  }
  const isSwapped = sourceFront !== correction.sourceFront && back === correction.sourceFront;
  const notes = correction.notes.map((note) => ({
    ...(isSwapped && canSwapSides(note) ? swapSides(note) : note),
    topic: note.topic ?? sourceTopic,
  }));
  return { sourceKeys: correction.sourceKeys, sourceFront, sourceTopic, notes, isCorrected: true };
}

/** Restores the parser's result for `sourceKeys`. */
export function removeCorrection(draft: ImportDraft, sourceKeys: string[]): ImportDraft {
  const corrections = draft.corrections.filter(
    (correction) => !correction.sourceKeys.some((key) => sourceKeys.includes(key)),
  );
  return { ...draft, corrections };
}

function storeGroup(draft: ImportDraft, group: NoteGroup): ImportDraft {
  const { sourceKeys, sourceFront, sourceTopic } = group;
  const notes = group.notes.map(({ topic = '', ...content }) =>
    topic === sourceTopic ? content : { ...content, topic },
  );
  const { corrections } = removeCorrection(draft, sourceKeys);
  return { ...draft, corrections: [...corrections, { sourceKeys, sourceFront, notes }] };
}

/** Replaces the note at a location with `newNotes`. */
export function replaceNote(
  draft: ImportDraft,
  { group, noteIndex }: NoteLocation,
  newNotes: NoteDraft[],
): ImportDraft {
  const notes = [...group.notes];
  notes.splice(noteIndex, 1, ...newNotes);
  return storeGroup(draft, { ...group, notes });
}

/** Appends the note at `lower` to the one at `upper`, which directly precedes it. */
export function joinNoteToPrevious(
  draft: ImportDraft,
  upper: NoteLocation,
  lower: NoteLocation,
): ImportDraft {
  const groups = upper.group === lower.group ? [upper.group] : [upper.group, lower.group];
  const sourceKeys = groups.flatMap((group) => group.sourceKeys);
  const notes = groups.flatMap((group) => group.notes);
  const [upperNote, lowerNote] = notes.slice(upper.noteIndex);
  if (!upperNote || !lowerNote) throw new RangeError(`No note follows index ${upper.noteIndex}`);
  notes.splice(upper.noteIndex, 2, joinNotes(upperNote, lowerNote));
  return storeGroup(draft, { ...upper.group, sourceKeys, notes });
}
