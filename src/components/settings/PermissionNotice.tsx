import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Notice } from '@/components/ui/Notice';
import { icons } from '@/constants/icons';
import { useRuntime } from '@/hooks/use-runtime';

type Props = { hasReminder: boolean };

/** Says how to allow notifications. A restored reminder can predate the system prompt. */
export function PermissionNotice({ hasReminder }: Props): ReactNode {
  const { t } = useTranslation();
  const { services, notificationStore } = useRuntime();
  const { permissionStatus, requestPermission } = useStore(notificationStore);

  function openSystemSettings(): void {
    services.device.openSystemSettings().catch(services.logError);
  }

  if (permissionStatus === 'denied') {
    return (
      <Notice
        tone="warning"
        symbol={icons.bellOff}
        message={t('settings.notifications.deniedMessage')}
        action={{ label: t('settings.notifications.openSettings'), onPress: openSystemSettings }}
      />
    );
  }
  if (permissionStatus === 'undetermined' && hasReminder) {
    return (
      <Notice
        tone="warning"
        symbol={icons.bell}
        message={t('settings.notifications.undeterminedMessage')}
        action={{ label: t('settings.notifications.allow'), onPress: requestPermission }}
      />
    );
  }
  return null;
}
