import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listFolders } from '@/db/library/folders';
import { listSetChoices } from '@/db/library/set-choices';
import { findSet } from '@/db/library/sets';
import type { CardSet } from '@/db/schema/library';
import { useNow, useQuery } from '@/hooks/runtime/use-query';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { useLocale } from '@/hooks/ui/use-locale';
import {
  getDefaultFolder,
  type Destination,
  type DestinationFolder,
} from '@/lib/import/draft/destination';
import { makeNameUnique, suggestSetName } from '@/lib/import/draft/set-name';
import type { NoteFormat } from '@/lib/import/types';

import { useImportPreview, type ImportPreview } from './use-import-preview';
import { useNotesInput, type NotesInput } from './use-notes-input';

type ImportDefaults = { text: string; set?: CardSet; folderId?: string };

export type ImportDraft = {
  input: NotesInput;
  preview: ImportPreview;
  format: NoteFormat;
  destination: Destination;
  selectFormat: (format: NoteFormat) => void;
  selectExistingSet: (setId: string) => void;
  selectNewSet: (folder: DestinationFolder) => void;
  renameNewSet: (name: string) => void;
};

/** Returns `suggestedName`, or a name with today's date, made unique among the user's sets. */
function useDefaultSetName(suggestedName: string | undefined): string {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const now = useNow();
  const [datedName] = useState(() =>
    t('importNotes.defaultSetName', { date: formatDate(now, 'monthDay') }),
  );
  const setNames = useQuery(listSetChoices).map(({ name }) => name);
  return makeNameUnique(suggestedName ?? datedName, setNames);
}

/** Holds the unsaved state of the Import screen. */
export function useImportDraft(defaults: ImportDefaults): ImportDraft {
  const { t } = useTranslation();
  const { database } = useRuntime();
  const folders = useQuery(listFolders);
  const [existingSet, setExistingSet] = useState(defaults.set);
  const [format, setFormat] = useState(defaults.set?.defaultFormat ?? 'auto');
  const [folder, setFolder] = useState(() =>
    getDefaultFolder(folders, defaults.folderId, t('importNotes.defaultFolderName')),
  );
  const [customSetName, setCustomSetName] = useState<string | null>(null);

  const input = useNotesInput(defaults.text);
  const preview = useImportPreview(input.notes.text, format, existingSet?.id ?? null);
  const suggestedName = suggestSetName(input.notes.fileName, preview.title, preview.cards[0]);
  const defaultSetName = useDefaultSetName(suggestedName);

  return {
    input,
    preview,
    format,
    destination: existingSet
      ? { kind: 'existingSet', setId: existingSet.id, setName: existingSet.name }
      : { kind: 'newSet', setName: customSetName ?? defaultSetName, folder },
    selectFormat: setFormat,
    selectExistingSet(setId) {
      const set = findSet(database, setId);
      setExistingSet(set);
      // Cards that the user has already previewed must not change with their destination.
      if (set && preview.status === 'blank') setFormat(set.defaultFormat);
    },
    selectNewSet(selectedFolder) {
      setExistingSet(undefined);
      setFolder(selectedFolder);
    },
    renameNewSet: setCustomSetName,
  };
}
