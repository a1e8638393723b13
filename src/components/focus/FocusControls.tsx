import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PauseButton } from '@/components/timers/PauseButton';
import { Button } from '@/components/ui/buttons/Button';
import { ButtonRow } from '@/components/ui/buttons/ButtonRow';
import { ConfirmationDialog } from '@/components/ui/overlays/ConfirmationDialog';
import { icons } from '@/constants/icons';
import { useFocusStore } from '@/hooks/timers/use-timer-stores';

type Props = { isPaused: boolean };

export function FocusControls({ isPaused }: Props): ReactNode {
  const { t } = useTranslation();
  const pauseFocus = useFocusStore((state) => state.pauseFocus);
  const resumeFocus = useFocusStore((state) => state.resumeFocus);
  const endFocus = useFocusStore((state) => state.endFocus);
  const [isConfirmingCancel, setIsConfirmingCancel] = useState(false);

  function confirmCancel(): void {
    setIsConfirmingCancel(false);
    endFocus();
  }

  return (
    <>
      <ButtonRow>
        <Button
          label={t('common.cancel')}
          symbol={icons.close}
          variant="secondary"
          onPress={() => setIsConfirmingCancel(true)}
        />
        <PauseButton isPaused={isPaused} onPause={pauseFocus} onResume={resumeFocus} />
      </ButtonRow>
      {isConfirmingCancel && (
        <ConfirmationDialog
          title={t('focus.cancelDialog.title')}
          message={t('focus.cancelDialog.message')}
          confirmLabel={t('focus.cancelDialog.confirm')}
          cancelLabel={t('focus.cancelDialog.cancel')}
          onConfirm={confirmCancel}
          onCancel={() => setIsConfirmingCancel(false)}
        />
      )}
    </>
  );
}
