import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/buttons/IconButton';
import { ConfirmationDialog } from '@/components/ui/overlays/ConfirmationDialog';
import { icons } from '@/constants/icons';

type Props = { recitedWordCount: number; onRestart: () => void };

export function RestartButton({ recitedWordCount, onRestart }: Props): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmRestart(): void {
    setIsConfirming(false);
    onRestart();
  }

  return (
    <>
      <IconButton
        symbol={icons.repeat}
        label={t('memorize.recite.restart')}
        isDisabled={recitedWordCount === 0}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationDialog
          title={t('memorize.recite.restartTitle')}
          message={t('memorize.recite.restartMessage', { count: recitedWordCount })}
          confirmLabel={t('memorize.recite.restart')}
          cancelLabel={t('memorize.recite.keepGoing')}
          onConfirm={confirmRestart}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
