import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Notice } from '@/components/ui/feedback/Notice';
import { NotificationsDeniedNotice } from '@/components/ui/feedback/NotificationsDeniedNotice';
import { icons } from '@/constants/icons';
import { useRuntime } from '@/hooks/runtime/use-runtime';

type Props = { hasReminder: boolean };

/** Says how to allow notifications. A restored reminder can predate the system prompt. */
export function PermissionNotice({ hasReminder }: Props): ReactNode {
  const { t } = useTranslation();
  const { notificationStore } = useRuntime();
  const { permissionStatus, requestPermission } = useStore(notificationStore);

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
  return <NotificationsDeniedNotice message={t('settings.notifications.deniedMessage')} />;
}
