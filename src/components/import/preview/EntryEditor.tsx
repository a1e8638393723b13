import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardEditor } from '@/components/cards/editor/CardEditor';
import { useCardForm } from '@/hooks/cards/use-card-form';
import { useUpdateDraft } from '@/hooks/import/use-import-stores';
import type { NoteContent, NoteDraft } from '@/lib/cards/card-content';
import { replaceNote, type NoteLocation } from '@/lib/import/draft/corrections';

type Props = { location: NoteLocation; note: NoteDraft };

/** Edits a previewed card. Saving stores a correction in the draft, not a card. */
export function EntryEditor({ location, note }: Props): ReactNode {
  const { t } = useTranslation();
  const updateDraft = useUpdateDraft();
  const form = useCardForm(note, '/import');

  function storeCorrection(content: NoteContent): boolean {
    const editedNote = { ...content, sequenceNumber: note.sequenceNumber };
    updateDraft((draft) => replaceNote(draft, location, [editedNote]));
    return true;
  }

  return (
    <CardEditor
      title={t('importNotes.entry.edit')}
      form={form}
      onSave={() => form.saveAndClose(storeCorrection)}
    />
  );
}
