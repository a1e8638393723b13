import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/buttons/Button';
import { EmptyState } from '@/components/ui/feedback/EmptyState';

type Props = { setId: string };

export function NoWordsState({ setId }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState title={t('memorize.empty.title')} message={t('memorize.empty.message')}>
      <Button
        label={t('memorize.empty.action')}
        onPress={() => router.replace({ pathname: '/import', params: { setId } })}
      />
    </EmptyState>
  );
}
