import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyTrashButton } from '@/components/trash/EmptyTrashButton';
import { TrashList } from '@/components/trash/TrashList';
import { Button } from '@/components/ui/buttons/Button';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { Header } from '@/components/ui/layout/Header';
import { Screen } from '@/components/ui/layout/Screen';
import { ScrollContent } from '@/components/ui/layout/ScrollContent';
import { listTrashEntries } from '@/db/trash/trash-entries';
import { useQuery } from '@/hooks/runtime/use-query';
import { TRASH_RETENTION_DAYS } from '@/lib/trash/retention';

export default function TrashScreen(): ReactNode {
  const { t } = useTranslation();
  const entries = useQuery(listTrashEntries);
  const hasEntries = entries.length > 0;

  return (
    <Screen
      header={<Header title={t('trash.title')} fallbackHref="/library" />}
      footer={hasEntries && <EmptyTrashButton entryIds={entries.map(({ id }) => id)} />}
    >
      {hasEntries ? (
        <TrashList entries={entries} />
      ) : (
        <ScrollContent>
          <EmptyState
            title={t('trash.empty.title')}
            message={t('trash.empty.message', { days: TRASH_RETENTION_DAYS })}
          >
            <Button
              label={t('trash.empty.action')}
              variant="secondary"
              onPress={() => router.dismissTo('/library')}
            />
          </EmptyState>
        </ScrollContent>
      )}
    </Screen>
  );
}
