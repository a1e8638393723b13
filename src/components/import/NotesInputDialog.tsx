import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/buttons/Button';
import { Dialog } from '@/components/ui/overlays/Dialog';
import { DialogButtons } from '@/components/ui/overlays/DialogButtons';
import type { NotesInput } from '@/hooks/import/use-notes-input';
import { describeNotesFailure } from '@/i18n/describe-notes-failure';

type Props = { input: NotesInput };

/** Explains a refused paste or file, or asks before new notes overwrite the user's input. */
export function NotesInputDialog({ input }: Props): ReactNode {
  const { t } = useTranslation();
  const { failure, pendingNotes, dismissDialog } = input;

  if (failure) {
    return (
      <Dialog {...describeNotesFailure(failure)} onClose={dismissDialog}>
        <Button label={t('common.close')} onPress={dismissDialog} />
      </Dialog>
    );
  }
  if (!pendingNotes) return null;

  const { text, isEdited } = pendingNotes.notes;
  const dialogKey = text === '' ? 'clearDialog' : 'replaceDialog';
  return (
    <Dialog
      title={t(`importNotes.${dialogKey}.title`)}
      message={t('importNotes.unsavedMessage')}
      onClose={dismissDialog}
    >
      <DialogButtons>
        {isEdited && (
          <Button
            label={t('importNotes.replaceDialog.append')}
            onPress={() => input.appendText(text)}
          />
        )}
        <Button
          label={t(`importNotes.${dialogKey}.confirm`)}
          variant={isEdited ? 'secondary' : 'danger'}
          onPress={() => input.applyNotes(pendingNotes)}
        />
        <Button label={t('common.cancel')} variant="text" onPress={dismissDialog} />
      </DialogButtons>
    </Dialog>
  );
}
