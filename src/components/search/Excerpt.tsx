import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CardText } from '@/components/cards/CardText';
import { Text } from '@/components/ui/content/Text';
import { applyOpacity, moduleColors } from '@/constants/theme';
import type { TextVariant } from '@/constants/typography';
import { hasFormula } from '@/lib/cards/text-runs';
import { buildExcerpt } from '@/lib/search/build-excerpt';
import type { SearchQuery } from '@/lib/search/search-query';

type Props = { text: string; query: SearchQuery; variant: TextVariant };

/** Highlights the matches in `text`. Plain text has no line limit, which could hide a match. */
export function Excerpt({ text, query, variant }: Props): ReactNode {
  const spans = buildExcerpt(text, query);
  if (spans.some((span) => hasFormula(span.text))) {
    return (
      <CardText
        segments={spans.map((span) => ({
          kind: span.isMatch ? 'highlight' : 'text',
          text: span.text,
        }))}
        variant={variant}
        numberOfLines={5}
      />
    );
  }
  return (
    <Text variant={variant}>
      {spans.map((span, index) =>
        span.isMatch ? (
          <Text key={index} variant={variant} color={moduleColors.study} style={styles.match}>
            {span.text}
          </Text>
        ) : (
          span.text
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  match: { backgroundColor: applyOpacity(moduleColors.study, 0.16) },
});
