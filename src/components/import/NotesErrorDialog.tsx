import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/buttons/Button';
import { Dialog } from '@/components/ui/overlays/Dialog';
import type { NotesInput } from '@/hooks/import/use-notes-input';
import { BYTES_PER_MEGABYTE, MAX_NOTES_BYTES } from '@/lib/limits';

type Props = { input: NotesInput };

/** Names the cause and the remedy of a refused paste or file. */
export function NotesErrorDialog({ input: { error, dismissError } }: Props): ReactNode {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <Dialog
      title={t(`importNotes.errors.${error}.title`)}
      message={t(`importNotes.errors.${error}.message`, {
        megabytes: MAX_NOTES_BYTES / BYTES_PER_MEGABYTE,
      })}
      onClose={dismissError}
    >
      <Button label={t('common.close')} onPress={dismissError} />
    </Dialog>
  );
}
