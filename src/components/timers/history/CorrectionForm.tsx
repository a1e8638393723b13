import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/buttons/Button';
import { ButtonRow } from '@/components/ui/buttons/ButtonRow';
import { TextField } from '@/components/ui/inputs/TextField';

type Props = {
  minutesText: string;
  minutesError: string | undefined;
  onChangeMinutes: (text: string) => void;
  onSave: () => void;
  onCancel: () => void;
  /** The fields that are specific to the kind of session. */
  children: ReactNode;
};

export function CorrectionForm({
  minutesText,
  minutesError,
  onChangeMinutes,
  onSave,
  onCancel,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <TextField
        label={t('timers.history.minutes')}
        value={minutesText}
        onChangeText={onChangeMinutes}
        error={minutesError}
        inputMode="numeric"
        autoFocus
        selectTextOnFocus
      />
      {children}
      <ButtonRow>
        <Button label={t('common.cancel')} variant="secondary" onPress={onCancel} />
        <Button label={t('common.save')} onPress={onSave} />
      </ButtonRow>
    </>
  );
}
