import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { icons } from '@/constants/icons';

import { settingsIcons } from './settings-icons';

export function LinkSection(): ReactNode {
  const { t } = useTranslation();
  return (
    <ListSection title={t('settings.more.title')}>
      <ListRow
        title={t('settings.more.backup')}
        subtitle={t('settings.more.backupHint')}
        symbol={settingsIcons.backup}
        onPress={() => router.navigate('/backup')}
      />
      <ListRow
        title={t('settings.guide.title')}
        symbol={settingsIcons.guide}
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
