import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Notice } from '@/components/ui/Notice';
import { icons } from '@/constants/icons';
import { useRuntime } from '@/hooks/use-runtime';

/** Says what the user will miss while notifications are denied. */
export function PermissionNotice(): ReactNode {
  const { t } = useTranslation();
  const { notificationStore, services } = useRuntime();
  const isDenied = useStore(notificationStore, (state) => state.permissionStatus === 'denied');
  if (!isDenied) return null;

  return (
    <Notice
      tone="warning"
      symbol={icons.bellOff}
      title={t('focus.permissionDenied.title')}
      message={t('focus.permissionDenied.message')}
      action={{
        label: t('focus.permissionDenied.action'),
        onPress: () => services.device.openSystemSettings().catch(services.logError),
      }}
    />
  );
}
