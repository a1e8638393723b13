import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SessionHeader } from '@/components/ui/layout/SessionHeader';
import { findBook } from '@/db/pacer/books';
import { useGoBack } from '@/hooks/navigation/use-go-back';
import { useQuery } from '@/hooks/runtime/use-query';

type Props = { bookId: string | null };

export function PacerHeader({ bookId }: Props): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const book = useQuery(findBook, bookId);
  return (
    <SessionHeader title={t('common.modules.pacer')} subtitle={book?.title} onClose={goBack} />
  );
}
