import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Book, BookDetails } from '@/db/pacer/books';
import { getLengthError } from '@/i18n/text-errors';
import { MAX_BOOK_AUTHOR_LENGTH, MAX_BOOK_TITLE_LENGTH } from '@/lib/pacer/book';
import { FIRST_PAGE, MAX_PAGE } from '@/lib/timer/pacer';
import { parsePage } from '@/lib/timer/timer-input';

const PAGE_COUNT_RANGE = { min: FIRST_PAGE, max: MAX_PAGE };

type FieldName = 'title' | 'author' | 'pageCount' | 'currentPage';
type BookDraft = Record<FieldName, string> & Pick<Book, 'coverFileName'>;

type BookForm = {
  draft: BookDraft;
  errors: Partial<Record<FieldName, string>>;
  /** `null` while a field has an error. */
  details: BookDetails | null;
  isDirty: boolean;
  updateDraft: (changes: Partial<BookDraft>) => void;
};

function buildDraft(book: Book | undefined): BookDraft {
  return {
    title: book?.title ?? '',
    author: book?.author ?? '',
    pageCount: String(book?.pageCount ?? ''),
    currentPage: String(book?.currentPage ?? ''),
    coverFileName: book?.coverFileName ?? null,
  };
}

export function useBookForm(book: Book | undefined): BookForm {
  const { t } = useTranslation();
  const [changes, setChanges] = useState<Partial<BookDraft>>({});
  const savedDraft = buildDraft(book);
  const draft = { ...savedDraft, ...changes };
  const title = draft.title.trim();
  const author = draft.author.trim();
  const pageCount = parsePage(draft.pageCount, PAGE_COUNT_RANGE);
  const isPageCountValid = pageCount !== null || draft.pageCount.trim() === '';
  const pageRange = { min: FIRST_PAGE, max: pageCount ?? MAX_PAGE };
  const currentPage = parsePage(draft.currentPage.trim() || String(FIRST_PAGE), pageRange);
  const errors = {
    title: title
      ? getLengthError(title, MAX_BOOK_TITLE_LENGTH)
      : t('pacer.books.form.titleRequired'),
    author: getLengthError(author, MAX_BOOK_AUTHOR_LENGTH),
    pageCount: isPageCountValid
      ? undefined
      : t('pacer.books.form.pageCountError', PAGE_COUNT_RANGE),
    currentPage: currentPage ? undefined : t('pacer.pageError', pageRange),
  };
  const isValid = currentPage !== null && !Object.values(errors).some(Boolean);

  return {
    draft,
    errors,
    details: isValid ? { ...draft, title, author: author || null, pageCount, currentPage } : null,
    isDirty: JSON.stringify(draft) !== JSON.stringify(savedDraft),
    updateDraft: (nextChanges) => setChanges({ ...changes, ...nextChanges }),
  };
}
