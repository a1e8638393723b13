import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listFolders } from '@/db/library/folders';
import { listSetChoices } from '@/db/library/set-choices';
import { useQuery } from '@/hooks/runtime/use-query';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { useLocale } from '@/hooks/ui/use-locale';
import { getDefaultFolder, type Destination } from '@/lib/import/draft/destination';
import { getSourceName, buildUniqueName, suggestSetName } from '@/lib/import/draft/set-name';

import { useDraft, usePreview } from './use-import-stores';

/** Returns a name from the file or the notes, or else one with today's date. */
function useSuggestedSetName(): string {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const [openedAt] = useState(useRuntime().services.clock.now);
  const sourceName = useDraft(({ notes }) => getSourceName(notes));
  const { parsedDraft, entries } = usePreview();
  return (
    suggestSetName(sourceName, parsedDraft.title, entries[0]?.note) ??
    t('importNotes.defaultSetName', { date: formatDate(openedAt, 'monthDay') })
  );
}

/** Returns where the draft is saved. A set or folder that was deleted since gives the default. */
export function useDestination(): Destination {
  const { t } = useTranslation();
  const folders = useQuery(listFolders);
  const setChoices = useQuery(listSetChoices);
  const setId = useDraft((draft) => draft.setId);
  const newSetName = useDraft((draft) => draft.newSetName);
  const newSetFolder = useDraft((draft) => draft.newSetFolder);
  const suggestedName = useSuggestedSetName();

  const set = setChoices.find(({ id }) => id === setId);
  if (set) return { kind: 'existingSet', setId: set.id, setName: set.name };

  const setNames = setChoices.map(({ name }) => name);
  return {
    kind: 'newSet',
    setName: newSetName ?? buildUniqueName(suggestedName, setNames),
    folder:
      newSetFolder?.id === null
        ? newSetFolder
        : getDefaultFolder(folders, newSetFolder?.id, t('importNotes.defaultFolderName')),
  };
}
