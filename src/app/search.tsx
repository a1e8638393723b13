import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchField } from '@/components/search/SearchField';
import { SearchResults } from '@/components/search/SearchResults';
import { Header } from '@/components/ui/layout/Header';
import { Screen } from '@/components/ui/layout/Screen';
import { useDebouncedValue } from '@/hooks/ui/use-debounced-value';

export default function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  // A deferred render pauses between the search and its rows, and gives way to keystrokes.
  const queryText = useDeferredValue(useDebouncedValue(text));

  return (
    <Screen header={<Header title={t('search.title')} fallbackHref="/library" />}>
      <SearchField text={text} onChangeText={setText} />
      <SearchResults queryText={queryText} />
    </Screen>
  );
}
