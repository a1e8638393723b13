import type { ReactNode } from 'react';

import { IconBadge } from '@/components/ui/IconBadge';
import { moduleIcons } from '@/constants/icons';
import { moduleColors } from '@/constants/theme';
import { findBrewMethod } from '@/lib/brew/methods';

import { BREWER_ARTWORK } from './artwork';
import { LineDrawing } from './LineDrawing';

type Props = { methodId: string; size: number };

export function BrewerDrawing({ methodId, size }: Props): ReactNode {
  const method = findBrewMethod(methodId);
  if (!method) return <IconBadge symbol={moduleIcons.brew} color={moduleColors.brew} size={size} />;
  return <LineDrawing artwork={BREWER_ARTWORK[method.id]} size={size} />;
}
