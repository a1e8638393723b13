import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/content/Text';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { ScrollContent } from '@/components/ui/layout/ScrollContent';
import { RowSurface } from '@/components/ui/lists/RowSurface';
import { SectionCaption } from '@/components/ui/lists/SectionCaption';
import { VirtualList } from '@/components/ui/lists/VirtualList';
import { spacing } from '@/constants/theme';
import { searchLibrary } from '@/db/search/search-library';
import { useQuery } from '@/hooks/runtime/use-query';

import { MatchRow } from './MatchRow';

type Props = { queryText: string };

export function SearchResults({ queryText }: Props): ReactNode {
  const { t } = useTranslation();
  const { query, setMatches, cardMatches, isTruncated } = useQuery(searchLibrary, queryText);
  const matches = [...setMatches, ...cardMatches];

  if (matches.length === 0) {
    const stateKey = query.terms.length === 0 ? 'introduction' : 'noResults';
    return (
      <ScrollContent>
        <EmptyState
          title={t(`search.${stateKey}.title`)}
          message={t(`search.${stateKey}.message`)}
        />
      </ScrollContent>
    );
  }

  const captions = {
    set: t('search.setCount', { count: setMatches.length }),
    card: t(isTruncated ? 'search.truncatedCount' : 'common.cardCount', {
      count: cardMatches.length,
    }),
  };
  return (
    <VirtualList
      // Each query starts at the top of its results.
      key={query.phrase}
      data={matches}
      keyboardDismissMode="on-drag"
      renderItem={({ item, index }) => {
        const isFirst = matches[index - 1]?.kind !== item.kind;
        return (
          <View style={isFirst && styles.section}>
            {isFirst && <SectionCaption title={captions[item.kind]} />}
            <RowSurface isFirst={isFirst} isLast={matches[index + 1]?.kind !== item.kind}>
              <MatchRow match={item} query={query} />
            </RowSurface>
          </View>
        );
      }}
      ListFooterComponent={
        isTruncated ? (
          <Text variant="footnote" isCentered style={styles.hint}>
            {t('search.truncatedHint')}
          </Text>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.sm },
  hint: { marginTop: spacing.lg },
});
