import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/buttons/Button';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { Screen } from '@/components/ui/layout/Screen';
import { ScrollContent } from '@/components/ui/layout/ScrollContent';
import { useSetting } from '@/hooks/settings/use-settings';

type Props = { header: ReactNode; setId: string | undefined };

/** Explains that cards enter review once they are studied. */
export function NothingStudiedScreen({ header, setId }: Props): ReactNode {
  const { t } = useTranslation();
  const { newCardLimit } = useSetting('review');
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
    <Screen header={header} footer={footer}>
      <ScrollContent>
        <EmptyState
          title={t('review.unstudied.title')}
          message={t('review.unstudied.message', { limit: newCardLimit })}
        />
      </ScrollContent>
    </Screen>
  );
}
