import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TimerScreen } from '@/components/timers/TimerScreen';
import { TimerSoundSection } from '@/components/timers/TimerSoundSection';
import { Button } from '@/components/ui/buttons/Button';
import { IconButton } from '@/components/ui/buttons/IconButton';
import { DeferredContent } from '@/components/ui/layout/DeferredContent';
import { icons } from '@/constants/icons';
import { usePacerForm } from '@/hooks/pacer/use-pacer-form';
import { useSelectedBook } from '@/hooks/pacer/use-selected-book';
import { usePacerStore } from '@/hooks/timers/use-timer-stores';

import { openNewBookForm } from './books/book-navigation';
import { BookPicker } from './books/BookPicker';
import { SelectedBookPanel } from './books/SelectedBookPanel';
import { PaceFields } from './PaceFields';
import { PacerIntro } from './PacerIntro';
import { PacerOptions } from './PacerOptions';

export function PacerSetup(): ReactNode {
  const { t } = useTranslation();
  const startPacer = usePacerStore((state) => state.startPacer);
  const book = useSelectedBook();
  const form = usePacerForm(book);
  const { pagesPerCue, minutesPerCue, startPage } = form.values;
  const pace = pagesPerCue && minutesPerCue ? { pagesPerCue, minutesPerCue } : null;
  const plan = pace && startPage ? { ...pace, startPage, bookId: book?.id, goal: form.goal } : null;

  return (
    <TimerScreen
      timerKind="pacer"
      headerAction={
        <IconButton symbol={icons.add} label={t('pacer.books.new')} onPress={openNewBookForm} />
      }
      footer={
        <Button
          label={
            book && startPage
              ? t('pacer.setup.startOnPage', { page: startPage })
              : t('common.start')
          }
          symbol={icons.play}
          isDisabled={!plan}
          onPress={() => plan && startPacer(plan)}
        />
      }
    >
      {book ? <SelectedBookPanel book={{ ...book, ...pace }} /> : <PacerIntro pace={pace} />}
      <BookPicker selectedBookId={book?.id ?? null} />
      <PaceFields form={form} />
      <DeferredContent>
        <PacerOptions form={form} />
        <TimerSoundSection timerKind="pacer" hasCuePreview />
      </DeferredContent>
    </TimerScreen>
  );
}
