import type { NoteContent, NoteDraft } from '@/lib/cards/card-content';
import { decodeCloze, type ClozeDeletion } from '@/lib/cards/cloze';
import { renderNoteText, type TextSegment } from '@/lib/cards/render-card';
import { MAX_BACK_LENGTH } from '@/lib/limits';
import { isImageFile } from '@/lib/media/media-file-name';

import { encodeCloze } from './encode-cloze';

/** A formula that was started and left empty: "\(\)". */
const EMPTY_FORMULA = /\\\(\s*\\\)/g;

export type SideName = 'front' | 'back';

/** A note as the user edits it: `front` has no cloze marks, and `deletions` index into it. */
export type EditorDraft = NoteContent & { deletions: ClozeDeletion[] };

export function createEditorDraft(note: NoteDraft): EditorDraft {
  const { topic = '', back, frontMedia = [], backMedia = [], occlusionBoxes = [] } = note;
  const { text: front, deletions } = decodeCloze(note.front);
  return { topic, front, deletions, back, frontMedia, backMedia, occlusionBoxes };
}

export function buildNoteContent({ deletions, ...content }: EditorDraft): NoteContent {
  return {
    ...content,
    topic: content.topic.trim(),
    front: encodeCloze({ text: content.front, deletions }).replace(EMPTY_FORMULA, '').trim(),
    back: content.back.replace(EMPTY_FORMULA, '').trim(),
  };
}

/** Only the front has deletions. Text that is too long to save is not laid out. */
export function renderSideText(sideName: SideName, storedText: string): TextSegment[] {
  if (storedText.length > MAX_BACK_LENGTH) return [];
  return sideName === 'front' ? renderNoteText(storedText) : [{ kind: 'text', text: storedText }];
}

/** Returns the changes that remove `fileName` from a side, with any boxes drawn on it. */
export function removeMedia(
  draft: EditorDraft,
  sideName: SideName,
  fileName: string,
): Partial<EditorDraft> {
  const hasBoxes = sideName === 'front' && fileName === draft.frontMedia.find(isImageFile);
  return {
    [`${sideName}Media`]: draft[`${sideName}Media`].filter((name) => name !== fileName),
    occlusionBoxes: hasBoxes ? [] : draft.occlusionBoxes,
  };
}
