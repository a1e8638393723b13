import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { Button } from '@/components/ui/buttons/Button';
import type { CardSet } from '@/db/schema/library';
import { findStudySet } from '@/db/study/study-set';
import { useQuery } from '@/hooks/runtime/use-query';

import { EmptySessionScreen } from './EmptySessionScreen';

type Props = { setId: string; children: (set: CardSet) => ReactNode };

/** Renders `children` only for a set that exists and has cards. */
export function StudySetGuard({ setId, children }: Props): ReactNode {
  const { t } = useTranslation();
  const studySet = useQuery(findStudySet, setId);
  if (!studySet) return <NotFoundScreen />;

  const { set, hasCards } = studySet;
  if (hasCards) return children(set);
  return (
    <EmptySessionScreen set={set} title={t('study.empty.title')} message={t('study.empty.message')}>
      <Button
        label={t('study.empty.action')}
        onPress={() => router.navigate({ pathname: '/import', params: { setId } })}
      />
    </EmptySessionScreen>
  );
}
