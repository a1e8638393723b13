import type { ReactNode } from 'react';

import type { CardSide } from '@/lib/cards/render-card';

import { CardText, type CardTextProps } from './CardText';

type Props = CardTextProps & { side: CardSide };

/** Draws one side of a rendered card. */
export function CardSideView({ side, ...textProps }: Props): ReactNode {
  return <CardText segments={side.segments} {...textProps} />;
}
