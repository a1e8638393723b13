import { useState } from 'react';
import { shallow } from 'zustand/shallow';

import { saveBean } from '@/db/brew/beans';
import type { Bean } from '@/db/schema/brew';
import { useLeaveGuard, type LeaveGuard } from '@/hooks/navigation/use-leave-guard';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { useSingleFlight } from '@/hooks/ui/use-single-flight';
import { BAG_WEIGHT_RANGE_G, MAX_NAME_LENGTH } from '@/lib/brew/ranges';
import {
  hasFieldErrors,
  parseNameField,
  parseTextField,
  parseWeightField,
} from '@/stores/brew/forms/parse-fields';

type FieldName = 'name' | 'roaster' | 'bagWeightG';
type BeanDraft = Record<FieldName, string> & Pick<Bean, 'roastDate'>;

type BeanForm = {
  draft: BeanDraft;
  errors: Record<FieldName, string | undefined>;
  updateDraft: (changes: Partial<BeanDraft>) => void;
  guard: LeaveGuard;
  submitForm: () => void;
};

/** Edits `bean`, or a new one without it. */
export function useBeanForm(bean: Bean | undefined, onSaved: (beanId: string) => void): BeanForm {
  const { commit } = useRuntime();
  const [initialDraft] = useState<BeanDraft>({
    name: bean?.name ?? '',
    roaster: bean?.roaster ?? '',
    bagWeightG: String(bean?.bagWeightG ?? ''),
    roastDate: bean?.roastDate ?? null,
  });
  const [draft, setDraft] = useState(initialDraft);
  const [hasAttemptedSubmit, setHasAttemptedSubmit] = useState(false);
  const guard = useLeaveGuard(!shallow(draft, initialDraft));
  const name = parseNameField(draft.name, MAX_NAME_LENGTH);
  const roaster = parseTextField(draft.roaster, MAX_NAME_LENGTH);
  const bagWeightG = parseWeightField(draft.bagWeightG, BAG_WEIGHT_RANGE_G);

  const submitForm = useSingleFlight(() => {
    setHasAttemptedSubmit(true);
    if (hasFieldErrors({ name, roaster, bagWeightG })) return false;
    const details = {
      name: name.value,
      roaster: roaster.value || null,
      bagWeightG: bagWeightG.value,
      roastDate: draft.roastDate,
    };
    const result = commit((transaction) => saveBean(transaction, details, bean?.id));
    if (!result.isCommitted) return false;
    guard.allowLeave();
    onSaved(result.value);
    return true;
  });

  return {
    draft,
    errors: {
      name: hasAttemptedSubmit || name.value !== '' ? name.error : undefined,
      roaster: roaster.error,
      bagWeightG: bagWeightG.error,
    },
    updateDraft: (changes) => setDraft({ ...draft, ...changes }),
    guard,
    submitForm,
  };
}
