import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/buttons/IconButton';
import { icons } from '@/constants/icons';

import { DeleteRecordDialog, type DeleteProps } from './DeleteRecordDialog';

export function DeleteButton(dialogProps: DeleteProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        symbol={icons.trash}
        label={t('common.delete')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <DeleteRecordDialog {...dialogProps} onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
}
