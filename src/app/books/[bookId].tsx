import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { BookDetail } from '@/components/pacer/books/BookDetail';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { deleteBook, findBook, type Book } from '@/db/pacer/books';
import { useGoBack } from '@/hooks/navigation/use-go-back';
import { useQuery } from '@/hooks/runtime/use-query';
import { useRuntime } from '@/hooks/runtime/use-runtime';

export default function BookScreen(): ReactNode {
  const { bookId } = useLocalSearchParams<{ bookId: string }>();
  const { commit } = useRuntime();
  const goBack = useGoBack('/books');
  // A deleted book stays visible during the exit transition.
  const [deletedBook, setDeletedBook] = useState<Book>();
  const book = useQuery(findBook, bookId) ?? deletedBook;

  function deleteAndLeave(): void {
    if (!commit((transaction) => deleteBook(transaction, bookId)).isCommitted) return;
    setDeletedBook(book);
    goBack();
  }

  return book ? <BookDetail book={book} onDelete={deleteAndLeave} /> : <NotFoundScreen />;
}
