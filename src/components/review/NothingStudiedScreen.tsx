import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/buttons/Button';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { Screen } from '@/components/ui/layout/Screen';
import { ScrollContent } from '@/components/ui/layout/ScrollContent';
import { SessionHeader } from '@/components/ui/layout/SessionHeader';
import { DAILY_NEW_CARD_LIMIT } from '@/lib/srs/new-cards';

type Props = { title: string; setId: string | undefined; onClose: () => void };

/** Explains that cards enter review once they are studied. */
export function NothingStudiedScreen({ title, setId, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const footer =
    setId === undefined ? (
      <Button
        label={t('review.unstudied.openLibrary')}
        onPress={() => router.replace('/library')}
      />
    ) : (
      <Button
        label={t('review.unstudied.studySet')}
        onPress={() => router.replace({ pathname: '/study/[setId]', params: { setId } })}
      />
    );

  return (
    <Screen header={<SessionHeader title={title} onClose={onClose} />} footer={footer}>
      <ScrollContent>
        <EmptyState
          title={t('review.unstudied.title')}
          message={t('review.unstudied.message', { limit: DAILY_NEW_CARD_LIMIT })}
        />
      </ScrollContent>
    </Screen>
  );
}
