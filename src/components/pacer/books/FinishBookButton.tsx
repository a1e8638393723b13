import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/buttons/Button';
import { icons } from '@/constants/icons';
import { finishBook } from '@/db/pacer/books';
import { useRuntime } from '@/hooks/runtime/use-runtime';

type Props = { bookId: string };

export function FinishBookButton({ bookId }: Props): ReactNode {
  const { t } = useTranslation();
  const { commit } = useRuntime();
  return (
    <Button
      label={t('pacer.books.finish')}
      symbol={icons.flag}
      variant="secondary"
      onPress={() => commit((transaction) => finishBook(transaction, bookId))}
    />
  );
}
