import type { NotesFile } from '@/lib/import/read-notes-file';

import { EMPTY_DRAFT, type ImportDraft } from './import-draft';

/** Longer text would freeze a native text box. */
const MAX_EDITABLE_LENGTH = 20_000;
/** An edit that adds more characters is a paste, not a keystroke or an autocorrection. */
const MAX_KEYSTROKE_LENGTH = 100;

type Notes = ImportDraft['notes'];

/** Notes together with the stored images that they refer to. */
export type LoadedNotes = Pick<ImportDraft, 'notes' | 'imageFileNames'>;

export function isBlank(text: string): boolean {
  return !/\S/.test(text);
}

export function createTextNotes(text: string, isEdited: boolean): LoadedNotes {
  const isSummarized = text.length > MAX_EDITABLE_LENGTH;
  return { notes: { ...EMPTY_DRAFT.notes, text, isEdited, isSummarized }, imageFileNames: [] };
}

export function createFileNotes(fileName: string, { sections, isConverted }: NotesFile): Notes {
  const text = sections[0]?.text ?? '';
  return {
    ...EMPTY_DRAFT.notes,
    text,
    fileName,
    isSummarized: isConverted || text.length > MAX_EDITABLE_LENGTH,
    sheets: sections.length > 1 ? sections : [],
  };
}

/** Drops every choice about the previous notes. Choices made before any notes are kept. */
export function replaceNotes(draft: ImportDraft, loadedNotes: LoadedNotes): ImportDraft {
  if (isBlank(draft.notes.text)) return { ...draft, ...loadedNotes };
  return { ...EMPTY_DRAFT, setId: draft.setId, newSetFolder: draft.newSetFolder, ...loadedNotes };
}

/** Applies a change of the text box. Typing never replaces the box, whatever the length. */
export function editNotes(draft: ImportDraft, text: string): ImportDraft {
  if (isBlank(text)) return replaceNotes(draft, createTextNotes(text, false));
  const isPaste = text.length - draft.notes.text.length > MAX_KEYSTROKE_LENGTH;
  const isSummarized = draft.notes.isSummarized || (isPaste && text.length > MAX_EDITABLE_LENGTH);
  return { ...draft, notes: { ...draft.notes, text, isEdited: true, isSummarized } };
}

export function selectSheet(draft: ImportDraft, sheetIndex: number): ImportDraft {
  const text = draft.notes.sheets[sheetIndex]?.text ?? '';
  return { ...draft, notes: { ...draft.notes, text, sheetIndex }, parseOptions: {} };
}

/** Returns whether `draft` holds work that reopening a file or the example cannot bring back. */
export function hasUserInput({ notes, corrections }: ImportDraft): boolean {
  return notes.isEdited || corrections.length > 0;
}

/** Returns the 0-based index of the first line of `text` that differs from `previousText`. */
export function findChangedLineIndex(previousText: string, text: string): number {
  const previousLines = previousText.split('\n');
  const lines = text.split('\n');
  const index = lines.findIndex((line, lineIndex) => line !== previousLines[lineIndex]);
  return index === -1 ? lines.length - 1 : index;
}
