import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/buttons/IconButton';
import { icons } from '@/constants/icons';

export function ReviewSettingsButton(): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      symbol={icons.options}
      label={t('review.settings.title')}
      onPress={() => router.navigate('/review/settings')}
    />
  );
}
