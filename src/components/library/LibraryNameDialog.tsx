import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NameDialog } from '@/components/ui/overlays/NameDialog';
import { MAX_FOLDER_NAME_LENGTH, MAX_SET_NAME_LENGTH } from '@/lib/limits';

const MAX_NAME_LENGTHS = { folder: MAX_FOLDER_NAME_LENGTH, set: MAX_SET_NAME_LENGTH };

type Props = {
  kind: 'folder' | 'set';
  initialName?: string;
  onSubmit: (name: string) => boolean;
  onClose: () => void;
};

/** Names a new folder or set, or renames the one called `initialName`. */
export function LibraryNameDialog({ kind, ...dialogProps }: Props): ReactNode {
  const { t } = useTranslation();
  const isNew = dialogProps.initialName === undefined;
  return (
    <NameDialog
      title={isNew ? t(`library.${kind}.new`) : t(`library.${kind}.rename`)}
      fieldLabel={t(`library.${kind}.name`)}
      placeholder={t(`library.${kind}.placeholder`)}
      submitLabel={isNew ? t('library.create') : t('common.save')}
      maxLength={MAX_NAME_LENGTHS[kind]}
      {...dialogProps}
    />
  );
}
