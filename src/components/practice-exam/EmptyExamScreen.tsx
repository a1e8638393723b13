import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/buttons/Button';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { Screen } from '@/components/ui/layout/Screen';
import { ScrollContent } from '@/components/ui/layout/ScrollContent';
import { SessionHeader } from '@/components/ui/layout/SessionHeader';

type Props = { scopeName: string; onClose: () => void };

export function EmptyExamScreen({ scopeName, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      header={
        <SessionHeader title={t('practiceExam.title')} subtitle={scopeName} onClose={onClose} />
      }
    >
      <ScrollContent>
        <EmptyState title={t('practiceExam.empty.title')} message={t('practiceExam.empty.message')}>
          <Button label={t('common.back')} onPress={onClose} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
