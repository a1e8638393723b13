import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { settingsIcons } from '@/components/settings/settings-icons';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { icons } from '@/constants/icons';
import { useRuntime } from '@/hooks/use-runtime';
import { useTheme } from '@/hooks/use-theme';

const PRIVACY_STATEMENTS = [
  { id: 'local', symbol: icons.lock },
  { id: 'anonymous', symbol: settingsIcons.anonymous },
  { id: 'offline', symbol: settingsIcons.offline },
] as const;

export default function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  const { accent } = useTheme();
  const { appVersion } = useRuntime().services.device;

  return (
    <Screen header={<Header title={t('settings.about.title')} fallbackHref="/settings" />}>
      <ScrollContent>
        <EmptyState title={t('common.appName')} message={t('settings.about.story')}>
          <Text variant="caption" isCentered>
            {t('settings.about.version', { version: appVersion })}
          </Text>
        </EmptyState>
        <ListSection title={t('settings.about.privacy')} footnote={t('settings.about.credits')}>
          {PRIVACY_STATEMENTS.map(({ id, symbol }) => (
            <ListRow
              key={id}
              title={t(`settings.about.statements.${id}.title`)}
              subtitle={t(`settings.about.statements.${id}.subtitle`)}
              leading={<IconBadge symbol={symbol} color={accent} size={36} />}
            />
          ))}
        </ListSection>
      </ScrollContent>
    </Screen>
  );
}
