import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/buttons/Button';
import { ButtonRow } from '@/components/ui/buttons/ButtonRow';
import { TextField } from '@/components/ui/inputs/TextField';
import { useSingleFlight } from '@/hooks/ui/use-single-flight';
import { getNameError } from '@/i18n/text-errors';

import { Dialog } from './Dialog';

type FormProps = {
  fieldLabel: string;
  submitLabel: string;
  maxLength: number;
  initialName?: string;
  placeholder?: string;
  /** Validates the trimmed name beyond its length, for example against duplicates. */
  getError?: (name: string) => string | undefined;
  /** Receives the trimmed, valid name. The dialog closes when this returns `true`. */
  onSubmit: (name: string) => boolean;
  onClose: () => void;
};

function NameForm({
  fieldLabel,
  submitLabel,
  maxLength,
  initialName = '',
  placeholder,
  getError,
  onSubmit,
  onClose,
}: FormProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState(initialName);
  const [hasAttemptedSubmit, setHasAttemptedSubmit] = useState(false);
  const name = text.trim();
  const error = getNameError(name, maxLength) ?? getError?.(name);

  const submitName = useSingleFlight(() => {
    setHasAttemptedSubmit(true);
    const isSaved = error === undefined && onSubmit(name);
    if (isSaved) onClose();
    return isSaved;
  });

  return (
    <>
      <TextField
        label={fieldLabel}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitName}
        placeholder={placeholder}
        error={hasAttemptedSubmit || name !== '' ? error : undefined}
        returnKeyType="done"
        autoFocus
        selectTextOnFocus
      />
      <ButtonRow>
        <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
        <Button label={submitLabel} onPress={submitName} />
      </ButtonRow>
    </>
  );
}

/** Asks for the name of a folder, a set or a mix. */
export function NameDialog({ title, ...formProps }: FormProps & { title: string }): ReactNode {
  return (
    <Dialog title={title} onClose={formProps.onClose}>
      <NameForm {...formProps} />
    </Dialog>
  );
}
