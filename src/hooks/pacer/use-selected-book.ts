import { findBook, type Book } from '@/db/pacer/books';
import { useQuery } from '@/hooks/runtime/use-query';
import { useSetting, useUpdateSettings } from '@/hooks/settings/use-settings';

/** Returns the book of the next session. A finished or deleted book is no longer selected. */
export function useSelectedBook(): Book | undefined {
  const book = useQuery(findBook, useSetting('pacer').bookId);
  return book?.finishedAt === null ? book : undefined;
}

/** The returned function reports whether the write succeeded. */
export function useSelectBook(): (bookId: string | null) => boolean {
  const preferences = useSetting('pacer');
  const updateSettings = useUpdateSettings();
  return (bookId) => updateSettings({ pacer: { ...preferences, bookId } });
}
