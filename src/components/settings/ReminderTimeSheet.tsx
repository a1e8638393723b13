import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/buttons/Button';
import { Text } from '@/components/ui/content/Text';
import {
  OptionPicker,
  type Option,
  type OptionPickerProps,
} from '@/components/ui/inputs/OptionPicker';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { spacing } from '@/constants/theme';
import { useLocale } from '@/hooks/ui/use-locale';
import { useSingleFlight } from '@/hooks/ui/use-single-flight';
import { useViewport } from '@/hooks/ui/use-viewport';
import { parseReminderTime, serializeReminderTime } from '@/lib/reminders/reminder-time';

const HOURS_PER_PERIOD = 12;

/** Android's picker adds padding and a 48-point arrow, then ellipsizes its label. */
const MIN_COLUMN_WIDTH = Platform.OS === 'android' ? 110 : 0;

function buildOptions(
  optionCount: number,
  formatLabel: (value: number) => string,
): Option<number>[] {
  return Array.from({ length: optionCount }, (_, value) => ({ label: formatLabel(value), value }));
}

function formatTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

const HOUR_OF_DAY_OPTIONS = buildOptions(24, formatTwoDigits);
const HOUR_OF_PERIOD_OPTIONS = buildOptions(HOURS_PER_PERIOD, (hour) =>
  String(hour === 0 ? HOURS_PER_PERIOD : hour),
);
const MINUTE_OPTIONS = buildOptions(60, formatTwoDigits);

function PickerColumn(pickerProps: OptionPickerProps<number>): ReactNode {
  const { isLargeText } = useViewport();
  return (
    <View style={[styles.column, isLargeText && styles.stackedColumn]}>
      <Text aria-hidden variant="label" maxFontSizeMultiplier={1.2} isCentered>
        {pickerProps.label}
      </Text>
      <OptionPicker {...pickerProps} />
    </View>
  );
}

type Props = {
  /** `HH:mm`. */
  initialTime: string;
  /** The sheet closes when this returns `true`. */
  onSave: (time: string) => boolean;
  onClose: () => void;
};

export function ReminderTimeSheet({ initialTime, onSave, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { is24HourClock } = useLocale();
  const initialClockTime = parseReminderTime(initialTime);
  const [hour, setHour] = useState(initialClockTime.hour);
  const [minute, setMinute] = useState(initialClockTime.minute);
  const hourOfPeriod = hour % HOURS_PER_PERIOD;
  const periodStartHour = hour - hourOfPeriod;
  const periodOptions = [
    { label: t('settings.timePicker.am'), value: 0 },
    { label: t('settings.timePicker.pm'), value: HOURS_PER_PERIOD },
  ];

  const saveTime = useSingleFlight(() => {
    const isSaved = onSave(serializeReminderTime({ hour, minute }));
    if (isSaved) onClose();
    return isSaved;
  });

  return (
    <Sheet title={t('settings.reminders.time')} onClose={onClose}>
      <View style={styles.columns}>
        {is24HourClock ? (
          <PickerColumn
            label={t('settings.timePicker.hour')}
            options={HOUR_OF_DAY_OPTIONS}
            value={hour}
            onChange={setHour}
          />
        ) : (
          <PickerColumn
            label={t('settings.timePicker.hour')}
            options={HOUR_OF_PERIOD_OPTIONS}
            value={hourOfPeriod}
            onChange={(nextHourOfPeriod) => setHour(periodStartHour + nextHourOfPeriod)}
          />
        )}
        <PickerColumn
          label={t('settings.timePicker.minute')}
          options={MINUTE_OPTIONS}
          value={minute}
          onChange={setMinute}
        />
        {!is24HourClock && (
          <PickerColumn
            label={t('settings.timePicker.period')}
            options={periodOptions}
            value={periodStartHour}
            onChange={(nextStartHour) => setHour(nextStartHour + hourOfPeriod)}
          />
        )}
      </View>
      <Button label={t('common.save')} onPress={saveTime} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginVertical: spacing.sm },
  column: { flex: 1, minWidth: MIN_COLUMN_WIDTH, gap: spacing.sm },
  stackedColumn: { minWidth: '100%' },
});
