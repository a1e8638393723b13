import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenAnkiPackage } from '@/hooks/anki/use-open-anki-package';
import { useRouteRuntime } from '@/hooks/runtime/use-route-runtime';
import { useSingleFlight } from '@/hooks/ui/use-single-flight';
import type { ReadableFile } from '@/lib/files/readable-file';
import { isAnkiPackageName } from '@/lib/import/anki/anki-file-name';
import {
  createTextNotes,
  editNotes,
  hasUserInput,
  isBlank,
  replaceNotes,
  type LoadedNotes,
} from '@/lib/import/draft/notes';
import { isNotesTextTooLarge } from '@/lib/import/import-limits';
import type { NotesFailure } from '@/lib/import/read-notes-error';
import type { ReadShare } from '@/services/incoming-shares/incoming-shares';
import { loadNotesFile } from '@/stores/import/load-notes-file';

export type NotesInput = {
  /** Why the last paste or file was refused. A refusal leaves the draft unchanged. */
  failure: NotesFailure | null;
  /** Notes that would overwrite the user's input, and wait for confirmation. */
  pendingNotes: LoadedNotes | null;
  editText: (text: string) => void;
  clearNotes: () => void;
  loadExample: () => void;
  pasteText: () => Promise<void>;
  pickFile: () => Promise<void>;
  receiveShare: (readShare: ReadShare) => Promise<void>;
  applyNotes: (loadedNotes: LoadedNotes) => void;
  appendText: (text: string) => void;
  dismissDialog: () => void;
};

/** Every way in which notes enter the draft. `onReplaced` follows each change of the whole text. */
export function useNotesInput(onReplaced: (hasText: boolean) => void): NotesInput {
  const { t } = useTranslation();
  const runtime = useRouteRuntime();
  const { importDraftStore, services } = runtime;
  const { updateDraft } = importDraftStore.getState();
  const openAnkiPackage = useOpenAnkiPackage();
  const [failure, setFailure] = useState<NotesFailure | null>(null);
  const [pendingNotes, setPendingNotes] = useState<LoadedNotes | null>(null);

  function dismissDialog(): void {
    setFailure(null);
    setPendingNotes(null);
  }

  function applyNotes(loadedNotes: LoadedNotes): void {
    dismissDialog();
    updateDraft((draft) => replaceNotes(draft, loadedNotes));
    onReplaced(loadedNotes.notes.text !== '');
  }

  function requestReplacement(loadedNotes: LoadedNotes): void {
    if (hasUserInput(importDraftStore.getState().draft)) setPendingNotes(loadedNotes);
    else applyNotes(loadedNotes);
  }

  function editText(text: string): void {
    if (isNotesTextTooLarge(text)) setFailure('pasteTooLarge');
    else updateDraft((draft) => editNotes(draft, text));
  }

  function loadText(text: string): void {
    if (isNotesTextTooLarge(text)) setFailure('pasteTooLarge');
    else if (!isBlank(text)) requestReplacement(createTextNotes(text, true));
  }

  async function loadFile(file: ReadableFile): Promise<void> {
    if (isAnkiPackageName(file.name)) return openAnkiPackage(file);
    const result = await loadNotesFile(runtime, file);
    if (result.status === 'completed') requestReplacement(result.value);
    if (result.status === 'refused') setFailure(result.failure);
  }

  function reportFailure(error: unknown, notesFailure: NotesFailure): void {
    services.logError(error);
    setFailure(notesFailure);
  }

  const pasteText = useSingleFlight(async () => {
    try {
      const text = await services.device.readClipboardText();
      if (isBlank(text)) setFailure('clipboardEmpty');
      else loadText(text);
    } catch (error) {
      reportFailure(error, 'clipboardEmpty');
    }
  });

  const pickFile = useSingleFlight(async () => {
    try {
      const file = await services.files.pickFile();
      if (file) await loadFile(file);
    } catch (error) {
      reportFailure(error, 'unreadable');
    }
  });

  async function receiveShare(readShare: ReadShare): Promise<void> {
    try {
      const share = await readShare();
      if (share.kind === 'text') loadText(share.text);
      else await loadFile(share.file);
    } catch (error) {
      reportFailure(error, 'unreadable');
    }
  }

  return {
    failure,
    pendingNotes,
    editText,
    clearNotes: () => requestReplacement(createTextNotes('', false)),
    loadExample: () => requestReplacement(createTextNotes(t('importNotes.example'), false)),
    pasteText,
    pickFile,
    receiveShare,
    applyNotes,
    appendText(text) {
      dismissDialog();
      editText(`${importDraftStore.getState().draft.notes.text.trimEnd()}\n\n${text}`);
    },
    dismissDialog,
  };
}
