import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CuePickerRow } from '@/components/timers/CuePickerRow';
import { ListRow } from '@/components/ui/lists/ListRow';
import { ListSection } from '@/components/ui/lists/ListSection';
import { icons } from '@/constants/icons';
import { countBooks } from '@/db/pacer/books';
import { countReadingSessions } from '@/db/pacer/reading-history';
import type { PacerForm } from '@/hooks/pacer/use-pacer-form';
import { useIsPro } from '@/hooks/pro/use-pro';
import { useQuery } from '@/hooks/runtime/use-query';
import { useSetting, useUpdateSettings } from '@/hooks/settings/use-settings';
import { resolveGoalCueId } from '@/lib/ambience/premium-sounds';

import { openNewBookForm } from './books/book-navigation';
import { GoalRow } from './GoalRow';

type Props = { form: PacerForm };

/** The session's goal, and the links to the bookshelf and the history. */
export function PacerOptions({ form }: Props): ReactNode {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const preferences = useSetting('pacer');
  const updateSettings = useUpdateSettings();
  const bookCount = useQuery(countBooks);
  const sessionCount = useQuery(countReadingSessions);

  return (
    <ListSection>
      <GoalRow form={form} />
      {form.goal && (
        <CuePickerRow
          label={t('pacer.goal.cue')}
          cueId={resolveGoalCueId(preferences, isPro)}
          onChange={(goalCueId) => updateSettings({ pacer: { ...preferences, goalCueId } })}
        />
      )}
      {bookCount === 0 ? (
        <ListRow
          title={t('pacer.books.add')}
          subtitle={t('pacer.books.addHint')}
          symbol={icons.books}
          onPress={openNewBookForm}
        />
      ) : (
        <ListRow
          title={t('pacer.books.title')}
          symbol={icons.books}
          value={t('pacer.books.count', { count: bookCount })}
          onPress={() => router.navigate('/books')}
        />
      )}
      <ListRow
        title={t('timers.history.title')}
        symbol={icons.history}
        value={t('common.number', { value: sessionCount })}
        onPress={() => router.navigate('/sessions/reading')}
      />
    </ListSection>
  );
}
