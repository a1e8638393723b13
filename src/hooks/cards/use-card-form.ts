import type { Href } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGoBack } from '@/hooks/navigation/use-go-back';
import { useLeaveGuard, type LeaveGuard } from '@/hooks/navigation/use-leave-guard';
import { useSingleFlight } from '@/hooks/ui/use-single-flight';
import { getNoteErrors, type NoteErrors } from '@/i18n/note-errors';
import type { NoteContent, NoteDraft } from '@/lib/cards/card-content';
import {
  buildNoteContent,
  createEditorDraft,
  type EditorDraft,
} from '@/lib/cards/editor/editor-draft';

/** Receives a valid, trimmed note and returns whether it was saved. */
type SaveNote = (note: NoteContent) => boolean;

export type CardForm = {
  draft: EditorDraft;
  initialDraft: EditorDraft;
  /** `draft` as it would be saved. */
  note: NoteContent;
  errors: NoteErrors;
  /** The number of times that `saveAndReset` has emptied the form. */
  resetCount: number;
  fallbackHref: Href;
  leaveGuard: LeaveGuard;
  updateDraft: (changes: Partial<EditorDraft>) => void;
  saveAndClose: (saveNote: SaveNote) => void;
  saveAndReset: (saveNote: SaveNote) => void;
  /** Leaves the screen without a prompt. */
  closeForm: () => void;
};

/** The state of the card editor. Leaving it leads to `fallbackHref` after a deep link. */
export function useCardForm(initialNote: NoteDraft, fallbackHref: Href): CardForm {
  const { t } = useTranslation();
  const goBack = useGoBack(fallbackHref);
  const [initialDraft] = useState(() => createEditorDraft(initialNote));
  const [draft, setDraft] = useState(initialDraft);
  const [hasAttemptedSave, setHasAttemptedSave] = useState(false);
  const [resetCount, setResetCount] = useState(0);
  const leaveGuard = useLeaveGuard(JSON.stringify(draft) !== JSON.stringify(initialDraft));

  const note = buildNoteContent(draft);
  const errors = getNoteErrors(note, draft.deletions.length);
  const isFrontEmpty = note.front === '' && note.frontMedia.length === 0;
  if (isFrontEmpty && hasAttemptedSave) errors.front = t('cards.editor.frontRequired');

  function submitNote(saveNote: SaveNote): boolean {
    setHasAttemptedSave(true);
    return !isFrontEmpty && !Object.values(errors).some(Boolean) && saveNote(note);
  }

  function closeForm(): void {
    leaveGuard.allowLeave();
    goBack();
  }

  const saveAndClose = useSingleFlight((saveNote: SaveNote) => {
    const isSaved = submitNote(saveNote);
    if (isSaved) closeForm();
    return isSaved;
  });

  function saveAndReset(saveNote: SaveNote): void {
    if (!submitNote(saveNote)) return;
    setDraft(initialDraft);
    setHasAttemptedSave(false);
    setResetCount(resetCount + 1);
  }

  return {
    draft,
    initialDraft,
    note,
    errors,
    resetCount,
    fallbackHref,
    leaveGuard,
    updateDraft: (changes) => setDraft((previousDraft) => ({ ...previousDraft, ...changes })),
    saveAndClose,
    saveAndReset,
    closeForm,
  };
}
