import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ListRow } from '@/components/ui/lists/ListRow';
import { ListSection } from '@/components/ui/lists/ListSection';
import { SwitchRow } from '@/components/ui/lists/SwitchRow';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { useSetting, useUpdateSettings } from '@/hooks/settings/use-settings';
import { useLocale } from '@/hooks/ui/use-locale';
import { convertToDate, parseReminderTime } from '@/lib/reminders/reminder-time';
import { getRoastMessage } from '@/lib/reminders/roast-messages';

import { PermissionNotice } from './PermissionNotice';
import { ReminderTimeSheet } from './ReminderTimeSheet';
import { RoastPreviewRow } from './RoastPreviewRow';

export function ReminderSection(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const { permissionStatus, requestPermission } = useStore(useRuntime().notificationStore);
  const reminderTime = useSetting('reminderTime');
  const lastReminderTime = useSetting('lastReminderTime');
  const roastMode = useSetting('roastMode');
  const updateSettings = useUpdateSettings();
  const [isPickingTime, setIsPickingTime] = useState(false);
  const hasReminder = reminderTime !== null;
  const isRoastMode = hasReminder && roastMode;

  function enableReminder(nextRoastMode: boolean): void {
    const isSaved = updateSettings({ reminderTime: lastReminderTime, roastMode: nextRoastMode });
    if (isSaved) void requestPermission();
  }

  function toggleReminder(): void {
    if (hasReminder) updateSettings({ reminderTime: null, lastReminderTime: reminderTime });
    else enableReminder(roastMode);
  }

  function toggleRoastMode(): void {
    if (hasReminder) updateSettings({ roastMode: !roastMode });
    else enableReminder(true);
  }

  return (
    <>
      <ListSection title={t('settings.reminders.title')}>
        <SwitchRow
          title={t('settings.reminders.daily')}
          isOn={hasReminder}
          onChange={toggleReminder}
        />
        {hasReminder && (
          <ListRow
            title={t('settings.reminders.time')}
            value={formatDate(convertToDate(parseReminderTime(reminderTime)), 'time')}
            onPress={() => setIsPickingTime(true)}
          />
        )}
        <SwitchRow
          title={t('settings.reminders.roastMode')}
          subtitle={
            isRoastMode
              ? t('settings.reminders.roastHint')
              : t('settings.reminders.roastSample', { message: getRoastMessage(0) })
          }
          isOn={isRoastMode}
          onChange={toggleRoastMode}
        />
        {isRoastMode && <RoastPreviewRow />}
        <ListRow
          title={t('settings.notifications.title')}
          value={t(`settings.notifications.statuses.${permissionStatus}`)}
          onPress={permissionStatus === 'undetermined' ? requestPermission : undefined}
        />
      </ListSection>
      <PermissionNotice hasReminder={hasReminder} />
      {hasReminder && isPickingTime && (
        <ReminderTimeSheet
          initialTime={reminderTime}
          onSave={(time) => updateSettings({ reminderTime: time })}
          onClose={() => setIsPickingTime(false)}
        />
      )}
    </>
  );
}
