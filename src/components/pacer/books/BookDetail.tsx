import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/buttons/Button';
import { IconButton } from '@/components/ui/buttons/IconButton';
import { BlurSurface } from '@/components/ui/layout/BlurSurface';
import { Header } from '@/components/ui/layout/Header';
import { Screen } from '@/components/ui/layout/Screen';
import { ScrollContent } from '@/components/ui/layout/ScrollContent';
import { ConfirmationDialog } from '@/components/ui/overlays/ConfirmationDialog';
import { icons } from '@/constants/icons';
import { reopenBook, type Book } from '@/db/pacer/books';
import { useSelectBook } from '@/hooks/pacer/use-selected-book';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { isOnLastPage } from '@/lib/pacer/book';

import { BookFacts } from './BookFacts';
import { BookHeader } from './BookHeader';
import { BookProgress } from './BookProgress';
import { FinishBookButton } from './FinishBookButton';

type Props = { book: Book; onDelete: () => void };

export function BookDetail({ book, onDelete }: Props): ReactNode {
  const { t } = useTranslation();
  const { commit } = useRuntime();
  const selectBook = useSelectBook();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const isFinished = book.finishedAt !== null;
  const params = { bookId: book.id };

  function openPacer(): void {
    if (selectBook(book.id)) router.dismissTo('/pacer');
  }

  function confirmDeletion(): void {
    setIsConfirmingDeletion(false);
    onDelete();
  }

  return (
    <Screen
      isSceneCalm
      header={
        <Header title={t('pacer.books.detailTitle')} fallbackHref="/books">
          <IconButton
            symbol={icons.trash}
            label={t('common.delete')}
            onPress={() => setIsConfirmingDeletion(true)}
          />
          <IconButton
            symbol={icons.edit}
            label={t('pacer.books.edit')}
            onPress={() => router.navigate({ pathname: '/books/edit', params })}
          />
        </Header>
      }
      footer={
        isFinished ? (
          <Button
            label={t(isOnLastPage(book) ? 'pacer.books.reread' : 'pacer.books.reopen')}
            variant="secondary"
            onPress={() => commit((transaction) => reopenBook(transaction, book))}
          />
        ) : (
          <Button label={t('pacer.books.read')} symbol={icons.book} onPress={openPacer} />
        )
      }
    >
      {/* Remounting scrolls to the top, where a book that has just been finished is celebrated. */}
      <ScrollContent key={String(isFinished)}>
        <BookHeader book={book} />
        {!isFinished && (
          <BlurSurface isPadded>
            <BookProgress book={book} />
            <FinishBookButton bookId={book.id} />
          </BlurSurface>
        )}
        <BookFacts
          book={book}
          onOpenSessions={() => router.navigate({ pathname: '/sessions/reading', params })}
        />
      </ScrollContent>
      {isConfirmingDeletion && (
        <ConfirmationDialog
          title={t('pacer.books.deleteTitle', { title: book.title })}
          message={t('pacer.books.deleteMessage')}
          confirmLabel={t('pacer.books.delete')}
          isDestructive
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Screen>
  );
}
