import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/buttons/Button';
import { ButtonRow } from '@/components/ui/buttons/ButtonRow';
import { SegmentedControl } from '@/components/ui/inputs/SegmentedControl';
import { TextField } from '@/components/ui/inputs/TextField';
import { ListRow } from '@/components/ui/lists/ListRow';
import { Dialog } from '@/components/ui/overlays/Dialog';
import { icons } from '@/constants/icons';
import type { PacerForm } from '@/hooks/pacer/use-pacer-form';
import type { Range } from '@/lib/number/range';
import { GOAL_UNITS, type ReadingGoal } from '@/lib/pacer/pacer-session';
import { parsePage, parseTimerInput, READING_MINUTES_RANGE } from '@/lib/timer/timer-input';

type FormProps = { goal?: ReadingGoal; pageRange: Range; onSubmit: (goal?: ReadingGoal) => void };

function GoalForm({ goal, pageRange, onSubmit }: FormProps): ReactNode {
  const { t } = useTranslation();
  const [unit, setUnit] = useState(goal?.unit ?? 'page');
  const [text, setText] = useState(String(goal?.value ?? ''));
  const [hasAttemptedSubmit, setHasAttemptedSubmit] = useState(false);
  const value = unit === 'page' ? parsePage(text, pageRange) : parseTimerInput('readingMin', text);
  const error =
    unit === 'page'
      ? t('pacer.pageError', pageRange)
      : t('timers.minutesError', READING_MINUTES_RANGE);

  function submitGoal(): void {
    setHasAttemptedSubmit(true);
    if (value !== null) onSubmit({ unit, value });
  }

  return (
    <>
      <SegmentedControl
        label={t('pacer.goal.unit')}
        options={GOAL_UNITS.map((option) => ({
          label: t(`pacer.goal.units.${option}`),
          value: option,
        }))}
        value={unit}
        onChange={setUnit}
      />
      <TextField
        label={t(`pacer.goal.fields.${unit}`)}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitGoal}
        error={hasAttemptedSubmit && value === null ? error : undefined}
        inputMode="numeric"
        returnKeyType="done"
        autoFocus
        selectTextOnFocus
      />
      <ButtonRow>
        <Button label={t('pacer.goal.clear')} variant="secondary" onPress={() => onSubmit()} />
        <Button label={t('common.save')} onPress={submitGoal} />
      </ButtonRow>
    </>
  );
}

type Props = { form: PacerForm };

export function GoalRow({
  form: { goal, values, defaultPage, pageRange, applyEdits },
}: Props): ReactNode {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const firstGoalPage = Math.min((values.startPage ?? defaultPage) + 1, pageRange.max);

  function selectGoal(nextGoal?: ReadingGoal): void {
    applyEdits({ goal: nextGoal });
    setIsDialogOpen(false);
  }

  return (
    <>
      <ListRow
        title={t('pacer.goal.title')}
        symbol={icons.flag}
        value={goal ? t(`pacer.goal.values.${goal.unit}`, goal) : t('pacer.goal.none')}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <Dialog
          title={t('pacer.goal.dialogTitle')}
          message={t('pacer.goal.message')}
          onClose={() => setIsDialogOpen(false)}
        >
          <GoalForm
            goal={goal}
            pageRange={{ ...pageRange, min: firstGoalPage }}
            onSubmit={selectGoal}
          />
        </Dialog>
      )}
    </>
  );
}
