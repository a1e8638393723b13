import type { ReactNode } from 'react';

import { getBrewMethod } from '@/lib/brew/methods';

import { BREWER_ARTWORK } from './artwork';
import { LineDrawing } from './LineDrawing';

type Props = { methodId: string; size: number };

export function BrewerDrawing({ methodId, size }: Props): ReactNode {
  const method = getBrewMethod(methodId);
  return <LineDrawing artwork={BREWER_ARTWORK[method.id]} size={size} />;
}
