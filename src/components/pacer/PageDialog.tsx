import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/buttons/Button';
import { ButtonRow } from '@/components/ui/buttons/ButtonRow';
import { TextField } from '@/components/ui/inputs/TextField';
import { Dialog } from '@/components/ui/overlays/Dialog';
import type { Range } from '@/lib/number/range';
import { parsePage } from '@/lib/timer/timer-input';

type FormProps = {
  fieldLabel: string;
  cancelLabel: string;
  initialPage: number;
  pageRange: Range;
  /** The dialog closes when this returns `true`. */
  onSubmit: (page: number) => boolean;
  onClose: () => void;
};

function PageForm({
  fieldLabel,
  cancelLabel,
  initialPage,
  pageRange,
  onSubmit,
  onClose,
}: FormProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState(String(initialPage));
  const [hasAttemptedSubmit, setHasAttemptedSubmit] = useState(false);
  const page = parsePage(text, pageRange);

  function submitPage(): void {
    setHasAttemptedSubmit(true);
    if (text.trim() === '' || (page !== null && onSubmit(page))) onClose();
  }

  return (
    <>
      <TextField
        label={fieldLabel}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitPage}
        error={hasAttemptedSubmit && page === null ? t('pacer.pageError', pageRange) : undefined}
        inputMode="numeric"
        returnKeyType="done"
        autoFocus
        selectTextOnFocus
      />
      <ButtonRow>
        <Button label={cancelLabel} variant="secondary" onPress={onClose} />
        <Button label={t('common.save')} onPress={submitPage} />
      </ButtonRow>
    </>
  );
}

type Props = FormProps & { title: string; message: string };

/** Asks for a page number. Submitting an empty field changes nothing. */
export function PageDialog({ title, message, ...formProps }: Props): ReactNode {
  return (
    <Dialog title={title} message={message} onClose={formProps.onClose}>
      <PageForm {...formProps} />
    </Dialog>
  );
}
