import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/lists/ListRow';
import { ListSection } from '@/components/ui/lists/ListSection';
import type { Book } from '@/db/pacer/books';
import { getBookTotals } from '@/db/pacer/reading-history';
import { useQuery } from '@/hooks/runtime/use-query';
import { useLocale } from '@/hooks/ui/use-locale';
import { describeDuration } from '@/i18n/timer-text';
import { getPagesPerHour } from '@/lib/timer/pacer';

type Props = { book: Book; onOpenSessions?: () => void };

export function BookFacts({ book, onOpenSessions }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const { sessionCount, durationSec } = useQuery(getBookTotals, book.id);

  return (
    <ListSection>
      {book.finishedAt === null ? (
        <ListRow
          title={t('pacer.books.pace')}
          value={t('pacer.setup.pagesPerHour', { count: getPagesPerHour(book) })}
        />
      ) : (
        <ListRow
          title={t('pacer.books.statuses.finished')}
          value={formatDate(book.finishedAt, 'date')}
        />
      )}
      <ListRow title={t('pacer.summary.readingTime')} value={describeDuration(durationSec)} />
      <ListRow
        title={t('timers.history.title')}
        value={t('common.number', { value: sessionCount })}
        onPress={onOpenSessions}
      />
    </ListSection>
  );
}
