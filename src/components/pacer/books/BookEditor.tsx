import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/buttons/Button';
import { TextField } from '@/components/ui/inputs/TextField';
import { Grid } from '@/components/ui/layout/Grid';
import { Screen } from '@/components/ui/layout/Screen';
import { ScrollContent } from '@/components/ui/layout/ScrollContent';
import { SessionHeader } from '@/components/ui/layout/SessionHeader';
import { DiscardDialog } from '@/components/ui/overlays/DiscardDialog';
import { createBook, updateBookDetails, type Book, type BookDetails } from '@/db/pacer/books';
import { useGoBack } from '@/hooks/navigation/use-go-back';
import { useLeaveGuard } from '@/hooks/navigation/use-leave-guard';
import { useBookForm } from '@/hooks/pacer/use-book-form';
import { useSelectBook } from '@/hooks/pacer/use-selected-book';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { useSetting } from '@/hooks/settings/use-settings';
import { useSingleFlight } from '@/hooks/ui/use-single-flight';
import { useViewport } from '@/hooks/ui/use-viewport';
import { FIRST_PAGE } from '@/lib/timer/pacer';

import { CoverField } from './CoverField';

type Props = {
  /** Omit it to add a book, which becomes the selected one. */
  book?: Book;
};

export function BookEditor({ book }: Props): ReactNode {
  const { t } = useTranslation();
  const { commit } = useRuntime();
  const { isLargeText } = useViewport();
  const goBack = useGoBack('/pacer');
  const defaultPace = useSetting('pacer');
  const selectBook = useSelectBook();
  const { draft, errors, details, isDirty, updateDraft } = useBookForm(book);
  const guard = useLeaveGuard(isDirty);
  const [hasAttemptedSave, setHasAttemptedSave] = useState(false);

  function writeBook(validDetails: BookDetails): boolean {
    if (book)
      return commit((transaction) => updateBookDetails(transaction, book.id, validDetails))
        .isCommitted;
    const result = commit((transaction) => createBook(transaction, validDetails, defaultPace));
    if (result.isCommitted) selectBook(result.value);
    return result.isCommitted;
  }

  const saveBook = useSingleFlight(() => {
    setHasAttemptedSave(true);
    if (!details || !writeBook(details)) return false;
    guard.allowLeave();
    goBack();
    return true;
  });

  return (
    <Screen
      header={
        <SessionHeader title={t(book ? 'pacer.books.edit' : 'pacer.books.new')} onClose={goBack} />
      }
      footer={<Button label={t('common.save')} onPress={saveBook} />}
      isSceneCalm
    >
      <ScrollContent>
        <TextField
          label={t('pacer.books.form.title')}
          value={draft.title}
          onChangeText={(title) => updateDraft({ title })}
          error={hasAttemptedSave || draft.title !== '' ? errors.title : undefined}
          autoCapitalize="words"
          autoFocus={!book}
        />
        <TextField
          label={t('pacer.books.form.author')}
          value={draft.author}
          onChangeText={(author) => updateDraft({ author })}
          placeholder={t('pacer.books.form.optional')}
          error={errors.author}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <Grid columnCount={isLargeText ? 1 : 2}>
          <TextField
            label={t('pacer.books.form.currentPage')}
            value={draft.currentPage}
            onChangeText={(currentPage) => updateDraft({ currentPage })}
            placeholder={String(FIRST_PAGE)}
            error={errors.currentPage}
            inputMode="numeric"
          />
          <TextField
            label={t('pacer.books.form.pageCount')}
            value={draft.pageCount}
            onChangeText={(pageCount) => updateDraft({ pageCount })}
            placeholder={t('pacer.books.form.optional')}
            error={errors.pageCount}
            inputMode="numeric"
          />
        </Grid>
        <CoverField
          title={draft.title.trim()}
          coverFileName={draft.coverFileName}
          onChange={(coverFileName) => updateDraft({ coverFileName })}
        />
      </ScrollContent>
      <DiscardDialog guard={guard} />
    </Screen>
  );
}
