import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/buttons/Button';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { ScrollContent } from '@/components/ui/layout/ScrollContent';
import { icons } from '@/constants/icons';

type Props = { setId: string; onAddPhotos: () => void };

export function EmptySet({ setId, onAddPhotos }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <EmptyState title={t('setDetail.empty.title')} message={t('setDetail.empty.message')}>
        <Button
          label={t('library.importNotes')}
          symbol={icons.paste}
          onPress={() => router.navigate({ pathname: '/import', params: { setId } })}
        />
        <Button
          label={t('setDetail.addCard')}
          variant="text"
          onPress={() => router.navigate({ pathname: '/cards/new', params: { setId } })}
        />
        <Button label={t('setDetail.addPhotos')} variant="text" onPress={onAddPhotos} />
      </EmptyState>
    </ScrollContent>
  );
}
