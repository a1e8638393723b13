import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/buttons/Button';
import { MonthCalendar } from '@/components/ui/inputs/MonthCalendar';
import { ListRow } from '@/components/ui/lists/ListRow';
import { ListSection } from '@/components/ui/lists/ListSection';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { useTodayKey } from '@/hooks/runtime/use-query';
import { useLocale } from '@/hooks/ui/use-locale';
import { formatRoastAge } from '@/i18n/brew-text';
import { parseDayKey } from '@/lib/time/day-key';
import { getMonthKey } from '@/lib/time/month-grid';

type Props = { roastDate: string | null; onChange: (roastDate: string | null) => void };

export function RoastDatePicker({ roastDate, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const todayKey = useTodayKey();
  /** The displayed month, or `null` while the calendar is closed. */
  const [monthKey, setMonthKey] = useState<string | null>(null);

  function openCalendar(): void {
    Keyboard.dismiss();
    setMonthKey(getMonthKey(roastDate ?? todayKey));
  }

  function selectDate(dayKey: string | null): void {
    setMonthKey(null);
    onChange(dayKey);
  }

  return (
    <>
      <ListSection>
        <ListRow
          title={t('brew.beans.roastDate')}
          value={roastDate ? locale.formatDate(parseDayKey(roastDate), 'date') : t('brew.optional')}
          onPress={openCalendar}
        />
      </ListSection>
      {monthKey !== null && (
        <Sheet title={t('brew.beans.roastDate')} onClose={() => setMonthKey(null)}>
          <MonthCalendar
            monthKey={monthKey}
            maxDayKey={todayKey}
            onChangeMonth={setMonthKey}
            todayKey={todayKey}
            selectedDayKey={roastDate ?? ''}
            onSelectDay={selectDate}
            renderMarker={() => null}
            describeDay={(dayKey) =>
              dayKey > todayKey ? t('brew.beans.futureDay') : formatRoastAge(dayKey, todayKey)
            }
          />
          {roastDate !== null && (
            <Button
              variant="secondary"
              label={t('brew.beans.clearRoastDate')}
              onPress={() => selectDate(null)}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
