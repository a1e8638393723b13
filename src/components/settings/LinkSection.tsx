import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReviewSettingsRow } from '@/components/review/settings/ReviewSettingsRow';
import { ListRow } from '@/components/ui/lists/ListRow';
import { ListSection } from '@/components/ui/lists/ListSection';
import { icons } from '@/constants/icons';
import { useIsPro } from '@/hooks/pro/use-pro';

export function LinkSection(): ReactNode {
  const { t } = useTranslation();
  const isPro = useIsPro();
  return (
    <ListSection title={t('settings.more.title')}>
      {isPro && <ReviewSettingsRow />}
      <ListRow
        title={t('settings.more.backup')}
        subtitle={t('settings.more.backupHint')}
        symbol={icons.archive}
        onPress={() => router.navigate('/backup')}
      />
      <ListRow
        title={t('settings.guide.title')}
        symbol={icons.help}
        onPress={() => router.navigate('/guide')}
      />
      <ListRow
        title={t('settings.about.title')}
        symbol={icons.info}
        onPress={() => router.navigate('/about')}
      />
    </ListSection>
  );
}
