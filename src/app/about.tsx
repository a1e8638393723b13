import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@/components/ui/content/IconBadge';
import { Text } from '@/components/ui/content/Text';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { Header } from '@/components/ui/layout/Header';
import { Screen } from '@/components/ui/layout/Screen';
import { ScrollContent } from '@/components/ui/layout/ScrollContent';
import { ListRow } from '@/components/ui/lists/ListRow';
import { ListSection } from '@/components/ui/lists/ListSection';
import { icons } from '@/constants/icons';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { useTheme } from '@/hooks/ui/use-theme';

const PRIVACY_STATEMENTS = [
  { id: 'local', symbol: icons.lock },
  { id: 'anonymous', symbol: icons.eyeOff },
  { id: 'offline', symbol: icons.offline },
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
