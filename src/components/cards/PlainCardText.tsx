import type { ReactNode } from 'react';

import { CardText, type CardTextProps } from './CardText';

type Props = CardTextProps & { text: string };

/** Draws card text that has no cloze deletions, with its formulas and furigana. */
export function PlainCardText({ text, ...textProps }: Props): ReactNode {
  return <CardText segments={[{ kind: 'text', text }]} {...textProps} />;
}
