import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SessionHeader } from '@/components/ui/layout/SessionHeader';
import { useGoBack } from '@/hooks/navigation/use-go-back';

import { FocusOptionsButton } from './FocusOptionsButton';

type Props = { label: string | null };

export function FocusHeader({ label }: Props): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <SessionHeader title={t('common.modules.focus')} subtitle={label ?? undefined} onClose={goBack}>
      <FocusOptionsButton />
    </SessionHeader>
  );
}
