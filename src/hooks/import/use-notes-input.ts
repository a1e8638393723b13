import { useRef, useState } from 'react';

import { useRuntime } from '@/hooks/runtime/use-runtime';
import type { ReadableFile } from '@/lib/files/readable-file';
import { decodeNotesFile } from '@/lib/import/decode-notes-file';
import { createNotes, editNotes, type Notes } from '@/lib/import/draft/notes';
import { isNotesTextTooLarge } from '@/lib/import/import-limits';
import { MAX_NOTES_BYTES } from '@/lib/limits';

type NotesError = 'pasteTooLarge' | 'tooLarge' | 'binary' | 'notUtf8' | 'empty' | 'unreadable';

export type NotesInput = {
  notes: Notes;
  /** Why the last paste or file was refused. A refusal leaves `notes` unchanged. */
  error: NotesError | null;
  /** Notes that would overwrite edited text, and wait for the user's confirmation. */
  pendingNotes: Notes | null;
  editText: (text: string) => void;
  replaceText: (text: string) => void;
  openFile: () => Promise<void>;
  dismissError: () => void;
  confirmReplacement: () => void;
  cancelReplacement: () => void;
};

async function readNotesFile(file: ReadableFile): Promise<Notes | NotesError> {
  if (file.sizeBytes > MAX_NOTES_BYTES) return 'tooLarge';
  const result = decodeNotesFile(await file.readBytes());
  if (result.status !== 'ok') return result.status;
  return result.text.trim() === '' ? 'empty' : createNotes(result.text, file.name);
}

/** Holds the text to import, whether typed, pasted or loaded from a file. */
export function useNotesInput(initialText: string): NotesInput {
  const { files, logError } = useRuntime().services;
  const [notes, setNotes] = useState(() => createNotes(initialText));
  const [error, setError] = useState<NotesError | null>(null);
  const [pendingNotes, setPendingNotes] = useState<Notes | null>(null);
  const isPickingRef = useRef(false);

  function applyNotes(nextNotes: Notes): void {
    setNotes(nextNotes);
    setPendingNotes(null);
  }

  function replaceNotes(nextNotes: Notes): void {
    if (notes.isEdited) setPendingNotes(nextNotes);
    else applyNotes(nextNotes);
  }

  function editText(text: string): void {
    if (isNotesTextTooLarge(text)) setError('pasteTooLarge');
    else applyNotes(editNotes(notes, text));
  }

  async function openFile(): Promise<void> {
    // The document picker rejects a second request while it is open.
    if (isPickingRef.current) return;
    isPickingRef.current = true;
    try {
      const file = await files.pickFile();
      if (!file) return;
      const result = await readNotesFile(file);
      if (typeof result === 'string') setError(result);
      else replaceNotes(result);
    } catch (readError) {
      logError(readError);
      setError('unreadable');
    } finally {
      isPickingRef.current = false;
    }
  }

  return {
    notes,
    error,
    pendingNotes,
    editText,
    replaceText: (text) => replaceNotes(createNotes(text)),
    openFile,
    dismissError: () => setError(null),
    confirmReplacement: () => applyNotes(pendingNotes ?? notes),
    cancelReplacement: () => setPendingNotes(null),
  };
}
