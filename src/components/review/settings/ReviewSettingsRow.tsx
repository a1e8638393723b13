import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/lists/ListRow';
import { icons } from '@/constants/icons';
import { useSetting } from '@/hooks/settings/use-settings';

type Props = { onNavigate?: () => void };

export function ReviewSettingsRow({ onNavigate }: Props): ReactNode {
  const { t } = useTranslation();
  const { newCardLimit, schedulerId } = useSetting('review');
  const scheduler = t(`review.settings.schedulers.${schedulerId}.title`);

  return (
    <ListRow
      title={t('review.settings.title')}
      subtitle={t('review.settings.summary', { count: newCardLimit, scheduler })}
      symbol={icons.bolt}
      onPress={() => {
        onNavigate?.();
        router.navigate('/review/settings');
      }}
    />
  );
}
