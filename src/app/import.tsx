import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ImportHeader } from '@/components/import/ImportHeader';
import { ImportList } from '@/components/import/ImportList';
import { NotesErrorDialog } from '@/components/import/NotesErrorDialog';
import { SaveButton } from '@/components/import/SaveButton';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { Screen } from '@/components/ui/layout/Screen';
import { DiscardDialog } from '@/components/ui/overlays/DiscardDialog';
import { findSet } from '@/db/library/sets';
import { useImportDraft } from '@/hooks/import/use-import-draft';
import { useLeaveGuard } from '@/hooks/navigation/use-leave-guard';
import { useQuery } from '@/hooks/runtime/use-query';

type RouteParameters = { setId?: string; folderId?: string; example?: string };

export default function ImportScreen(): ReactNode {
  const { t } = useTranslation();
  const { setId = '', folderId, example } = useLocalSearchParams<RouteParameters>();
  // A parameter that a link repeats arrives as an array.
  const set = useQuery(findSet, String(setId));
  const draft = useImportDraft({
    set,
    folderId,
    text: example === 'true' ? t('importNotes.example') : '',
  });
  const { isEdited, fileName } = draft.input.notes;
  const leaveGuard = useLeaveGuard(isEdited || fileName !== null);

  function openSavedSet(savedSetId: string): void {
    const href = { pathname: '/sets/[setId]', params: { setId: savedSetId } };
    leaveGuard.allowLeave();
    if (savedSetId === setId) router.dismissTo(href);
    else router.replace(href);
  }

  if (setId !== '' && !set) return <NotFoundScreen />;
  return (
    <Screen
      header={<ImportHeader input={draft.input} />}
      footer={<SaveButton draft={draft} onSaved={openSavedSet} />}
    >
      <ImportList draft={draft} />
      <NotesErrorDialog input={draft.input} />
      <DiscardDialog guard={leaveGuard} />
    </Screen>
  );
}
