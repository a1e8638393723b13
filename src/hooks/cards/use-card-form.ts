import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CardText } from '@/db/cards/cards';
import { useGoBack } from '@/hooks/navigation/use-go-back';
import { useLeaveGuard, type LeaveGuard } from '@/hooks/navigation/use-leave-guard';
import { getLengthError } from '@/i18n/text-errors';
import { MAX_BACK_LENGTH, MAX_FRONT_LENGTH } from '@/lib/limits';

export type CardForm = {
  draft: CardText;
  errors: Partial<CardText>;
  leaveGuard: LeaveGuard;
  updateDraft: (changes: Partial<CardText>) => void;
  resetDraft: () => void;
  /** Passes a valid, trimmed draft to `save` until that succeeds once. Returns whether it did. */
  submitDraft: (save: (cardText: CardText) => boolean) => boolean;
  /** Leaves the screen, after a prompt if the draft has changes. */
  requestClose: () => void;
  /** Leaves the screen without a prompt. */
  closeForm: () => void;
};

/** The state of the editor for a card of `setId`. */
export function useCardForm(setId: string, initialText: CardText): CardForm {
  const { t } = useTranslation();
  const goBack = useGoBack({ pathname: '/sets/[setId]', params: { setId } });
  const [draft, setDraft] = useState(initialText);
  const [hasAttemptedSubmit, setHasAttemptedSubmit] = useState(false);
  const savedDraftRef = useRef<CardText | null>(null);
  const leaveGuard = useLeaveGuard(
    draft.front !== initialText.front || draft.back !== initialText.back,
  );

  const front = draft.front.trim();
  const back = draft.back.trim();
  const errors = {
    front:
      hasAttemptedSubmit && front === ''
        ? t('setDetail.editor.frontRequired')
        : getLengthError(front, MAX_FRONT_LENGTH),
    back: getLengthError(back, MAX_BACK_LENGTH),
  };
  const isValid = front !== '' && !errors.front && !errors.back;

  return {
    draft,
    errors,
    leaveGuard,
    updateDraft: (changes) => setDraft((previousDraft) => ({ ...previousDraft, ...changes })),
    resetDraft() {
      setDraft(initialText);
      setHasAttemptedSubmit(false);
    },
    submitDraft(save) {
      if (savedDraftRef.current === draft) return false;
      setHasAttemptedSubmit(true);
      const isSaved = isValid && save({ front, back });
      if (isSaved) savedDraftRef.current = draft;
      return isSaved;
    },
    requestClose: goBack,
    closeForm() {
      leaveGuard.allowLeave();
      goBack();
    },
  };
}
