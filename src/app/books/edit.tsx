import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { BookEditor } from '@/components/pacer/books/BookEditor';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { findBook } from '@/db/pacer/books';
import { useQuery } from '@/hooks/runtime/use-query';

/** Adds a book when `bookId` is omitted. */
export default function EditBookScreen(): ReactNode {
  const { bookId } = useLocalSearchParams<{ bookId?: string }>();
  const book = useQuery(findBook, bookId);
  return bookId && !book ? <NotFoundScreen /> : <BookEditor book={book} />;
}
