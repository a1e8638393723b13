import { router } from 'expo-router';

export function openBook(bookId: string): void {
  router.navigate({ pathname: '/books/[bookId]', params: { bookId } });
}

export function openNewBookForm(): void {
  router.navigate('/books/edit');
}
