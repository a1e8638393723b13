import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { icons } from '@/constants/icons';
import { useRuntime } from '@/hooks/runtime/use-runtime';

import { Notice } from './Notice';

type Props = { message: string };

/** `message` says what the user will miss while notifications are denied. */
export function NotificationsDeniedNotice({ message }: Props): ReactNode {
  const { t } = useTranslation();
  const { notificationStore, services } = useRuntime();
  const isDenied = useStore(notificationStore, (state) => state.permissionStatus === 'denied');
  if (!isDenied) return null;

  return (
    <Notice
      tone="warning"
      symbol={icons.bellOff}
      title={t('common.notificationsDenied.title')}
      message={message}
      action={{
        label: t('common.notificationsDenied.action'),
        onPress: () => services.device.openSystemSettings().catch(services.logError),
      }}
    />
  );
}
