import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/feedback/Notice';

type Props = {
  /** Omit it where an adjacent Resume button retries. */
  onRetry?: () => void;
};

export function AudioFailureNotice({ onRetry }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice
      tone="error"
      title={t('sounds.failure.title')}
      message={t('sounds.failure.message')}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}
