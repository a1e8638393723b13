import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TimerScreen } from '@/components/timers/TimerScreen';
import { Button } from '@/components/ui/buttons/Button';
import { ButtonRow } from '@/components/ui/buttons/ButtonRow';
import { findBook } from '@/db/pacer/books';
import type { ReadingSession } from '@/db/pacer/reading-sessions';
import { useGoBack } from '@/hooks/navigation/use-go-back';
import { useIsScreenFocused } from '@/hooks/navigation/use-is-screen-focused';
import { useQuery } from '@/hooks/runtime/use-query';
import { usePacerStore } from '@/hooks/timers/use-timer-stores';
import { getEndPage, getEndPageRange } from '@/lib/pacer/reading-result';

import { BookFacts } from './books/BookFacts';
import { BookHeader } from './books/BookHeader';
import { PageDialog } from './PageDialog';
import { SessionResult } from './SessionResult';

type Props = { result: ReadingSession };

export function PacerSummary({ result }: Props): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const isFocused = useIsScreenFocused();
  const book = useQuery(findBook, result.bookId);
  const saveActualPage = usePacerStore((state) => state.saveActualPage);
  const dismissResult = usePacerStore((state) => state.dismissResult);
  const [isPageDialogOpen, setIsPageDialogOpen] = useState(result.actualPage === null);
  // Leaving by any route dismisses the result, so that the next visit opens the setup.
  useEffect(() => dismissResult, [dismissResult]);

  return (
    <TimerScreen
      timerKind="pacer"
      footer={
        <ButtonRow>
          <Button
            label={t('pacer.summary.changePage')}
            variant="secondary"
            onPress={() => setIsPageDialogOpen(true)}
          />
          <Button label={t('common.done')} onPress={goBack} />
        </ButtonRow>
      }
    >
      {book?.finishedAt ? (
        <>
          <BookHeader book={book} />
          <BookFacts book={book} />
        </>
      ) : (
        <SessionResult result={result} book={book} />
      )}
      {isPageDialogOpen && isFocused && (
        <PageDialog
          title={t('pacer.pageDialog.title')}
          message={t('pacer.pageDialog.message')}
          fieldLabel={t('pacer.pageDialog.field')}
          cancelLabel={t(result.actualPage === null ? 'pacer.pageDialog.skip' : 'common.cancel')}
          initialPage={getEndPage(result, book?.pageCount)}
          pageRange={getEndPageRange(result, book?.pageCount)}
          onSubmit={saveActualPage}
          onClose={() => setIsPageDialogOpen(false)}
        />
      )}
    </TimerScreen>
  );
}
