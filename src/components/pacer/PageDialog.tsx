import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/buttons/Button';
import { ButtonRow } from '@/components/ui/buttons/ButtonRow';
import { TextField } from '@/components/ui/inputs/TextField';
import { Dialog } from '@/components/ui/overlays/Dialog';
import { usePacerStore } from '@/hooks/timers/use-timer-stores';
import { MAX_PAGE } from '@/lib/timer/pacer';
import type { ReadingResult } from '@/lib/timer/reading-result';
import { parseTimerInput } from '@/lib/timer/timer-input';

type Props = { result: ReadingResult; onClose: () => void };

function PageForm({ result, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const saveActualPage = usePacerStore((state) => state.saveActualPage);
  const [text, setText] = useState(String(result.expectedPage));
  const [hasAttemptedSubmit, setHasAttemptedSubmit] = useState(false);
  const page = parseTimerInput('page', text);
  const isValid = page !== null && page >= result.startPage;

  function submitPage(): void {
    setHasAttemptedSubmit(true);
    if (text.trim() === '' || (isValid && saveActualPage(page))) onClose();
  }

  return (
    <>
      <TextField
        label={t('pacer.pageDialog.field')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitPage}
        error={
          hasAttemptedSubmit && !isValid
            ? t('pacer.pageError', { min: result.startPage, max: MAX_PAGE })
            : undefined
        }
        inputMode="numeric"
        returnKeyType="done"
        autoFocus
        selectTextOnFocus
      />
      <ButtonRow>
        <Button label={t('pacer.pageDialog.skip')} variant="secondary" onPress={onClose} />
        <Button label={t('common.save')} onPress={submitPage} />
      </ButtonRow>
    </>
  );
}

/** Asks for the page reached. The session is already saved, so dismissing it loses nothing. */
export function PageDialog({ result, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t('pacer.pageDialog.title')}
      message={t('pacer.pageDialog.message')}
      onClose={onClose}
    >
      <PageForm result={result} onClose={onClose} />
    </Dialog>
  );
}
