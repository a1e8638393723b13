import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/buttons/IconButton';
import { Header } from '@/components/ui/layout/Header';
import { ConfirmationDialog } from '@/components/ui/overlays/ConfirmationDialog';
import { icons } from '@/constants/icons';
import type { NotesInput } from '@/hooks/import/use-notes-input';

type Props = { input: NotesInput };

/** The header, whose actions ask before they overwrite edited text. */
export function ImportHeader({ input }: Props): ReactNode {
  const { t } = useTranslation();
  const { notes, pendingNotes } = input;
  const dialogKey = pendingNotes?.fileName ? 'replaceDialog' : 'clearDialog';

  return (
    <>
      <Header title={t('importNotes.title')} fallbackHref="/library">
        {notes.text !== '' && (
          <IconButton
            symbol={icons.eraser}
            label={t('importNotes.clear')}
            onPress={() => input.replaceText('')}
          />
        )}
        <IconButton
          symbol={icons.document}
          label={t('importNotes.openFile')}
          onPress={input.openFile}
        />
      </Header>
      {pendingNotes && (
        <ConfirmationDialog
          title={t(`importNotes.${dialogKey}.title`)}
          message={t('common.discard.message')}
          confirmLabel={t(`importNotes.${dialogKey}.confirm`)}
          isDestructive
          onConfirm={input.confirmReplacement}
          onCancel={input.cancelReplacement}
        />
      )}
    </>
  );
}
