import { useMemo, type ReactNode } from 'react';

import type { TextSegment } from '@/lib/cards/render-card';

import { CardText, type CardTextProps } from './CardText';

type Props = CardTextProps & { text: string };

/** Draws card text that has no cloze deletions, with its formulas and furigana. */
export function PlainCardText({ text, ...textProps }: Props): ReactNode {
  const segments = useMemo((): TextSegment[] => [{ kind: 'text', text }], [text]);
  return <CardText segments={segments} {...textProps} />;
}
