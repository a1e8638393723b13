import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/content/Icon';
import { MetricPanel } from '@/components/ui/content/MetricPanel';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { moduleIcons } from '@/constants/icons';
import { moduleColors } from '@/constants/theme';
import type { Book } from '@/db/pacer/books';
import type { ReadingSession } from '@/db/pacer/reading-sessions';
import { isOnLastPage } from '@/lib/pacer/book';
import { getActualMsPerPage, getEndPage } from '@/lib/pacer/reading-result';
import { formatElapsed } from '@/lib/time/format-duration';
import { SECOND_MS } from '@/lib/time/units';

import { ActualPacePanel } from './ActualPacePanel';
import { FinishBookButton } from './books/FinishBookButton';

type Props = { result: ReadingSession; book?: Book };

export function SessionResult({ result, book }: Props): ReactNode {
  const { t } = useTranslation();
  const { actualPage, cues, durationSec, expectedPage, startPage } = result;
  const actualMsPerPage = getActualMsPerPage(result);
  const pageCount = (actualPage ?? startPage) - startPage;
  const canFinishBook = book !== undefined && (book.pageCount === null || isOnLastPage(book));

  return (
    <>
      <EmptyState
        title={
          pageCount > 0
            ? t('pacer.summary.pagesRead', { count: pageCount })
            : t('pacer.summary.title')
        }
        message={t('pacer.summary.message', { page: getEndPage(result, book?.pageCount) })}
        illustration={<Icon symbol={moduleIcons.pacer} size={52} color={moduleColors.pacer} />}
      >
        {canFinishBook && <FinishBookButton bookId={book.id} />}
      </EmptyState>
      {actualMsPerPage !== null && (
        <ActualPacePanel plannedPace={result} actualMsPerPage={actualMsPerPage} book={book} />
      )}
      <MetricPanel
        metrics={[
          { label: t('pacer.summary.readingTime'), value: formatElapsed(durationSec * SECOND_MS) },
          { label: t('pacer.cuesPlayed'), value: String(cues) },
          { label: t('pacer.summary.targetPage'), value: String(expectedPage) },
        ]}
      />
    </>
  );
}
