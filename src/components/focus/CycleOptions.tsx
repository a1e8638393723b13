import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Option } from '@/components/ui/inputs/OptionPicker';
import { ListSection } from '@/components/ui/lists/ListSection';
import { PickerRow } from '@/components/ui/lists/PickerRow';
import { SwitchRow } from '@/components/ui/lists/SwitchRow';
import type { NumberRange } from '@/lib/number/step-number';
import {
  LONG_BREAK_MINUTES_RANGE,
  ROUND_COUNT_RANGE,
  SHORT_BREAK_MINUTES_RANGE,
  type FocusCycle,
} from '@/lib/timer/focus-cycle';

function listOptions(
  { min, max, step }: NumberRange,
  getLabel: (value: number) => string,
): Option<number>[] {
  const options: Option<number>[] = [];
  for (let value = min; value <= max; value += step)
    options.push({ label: getLabel(value), value });
  return options;
}

type Props = { cycle: FocusCycle; onChange: (cycle: FocusCycle) => void };

export function CycleOptions({ cycle, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const formatMinutes = (minutes: number): string => t('timers.duration.minutes', { minutes });

  return (
    <>
      <ListSection footnote={t('focus.options.longBreakHint')}>
        <PickerRow
          label={t('focus.options.rounds')}
          options={listOptions(ROUND_COUNT_RANGE, (roundCount) =>
            t('focus.options.roundCount', { roundCount }),
          )}
          value={cycle.roundCount}
          onChange={(roundCount) => onChange({ ...cycle, roundCount })}
        />
        <PickerRow
          label={t('focus.options.shortBreak')}
          options={listOptions(SHORT_BREAK_MINUTES_RANGE, formatMinutes)}
          value={cycle.shortBreakMin}
          onChange={(shortBreakMin) => onChange({ ...cycle, shortBreakMin })}
        />
        <PickerRow
          label={t('focus.options.longBreak')}
          options={listOptions(LONG_BREAK_MINUTES_RANGE, formatMinutes)}
          value={cycle.longBreakMin}
          onChange={(longBreakMin) => onChange({ ...cycle, longBreakMin })}
        />
      </ListSection>
      <ListSection title={t('focus.options.automatic')} footnote={t('focus.options.automaticHint')}>
        <SwitchRow
          title={t('focus.options.autoStartBreaks')}
          isOn={cycle.shouldAutoStartBreaks}
          onChange={(shouldAutoStartBreaks) => onChange({ ...cycle, shouldAutoStartBreaks })}
        />
        <SwitchRow
          title={t('focus.options.autoStartRounds')}
          isOn={cycle.shouldAutoStartRounds}
          onChange={(shouldAutoStartRounds) => onChange({ ...cycle, shouldAutoStartRounds })}
        />
      </ListSection>
    </>
  );
}
