import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/buttons/Button';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { ScrollContent } from '@/components/ui/layout/ScrollContent';

import { LibraryLinks } from './LibraryLinks';

export function EmptyLibrary(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <EmptyState title={t('library.empty.title')} message={t('library.empty.message')}>
        <Button label={t('library.empty.import')} onPress={() => router.navigate('/import')} />
        <Button
          label={t('library.empty.example')}
          variant="text"
          onPress={() => router.navigate('/import?example=true')}
        />
      </EmptyState>
      <LibraryLinks isLibraryEmpty />
    </ScrollContent>
  );
}
