import type { ComponentProps, ReactNode } from 'react';

import { IconButton } from '@/components/ui/buttons/IconButton';
import { icons } from '@/constants/icons';
import type { Point } from '@/lib/cards/editor/occlusion-boxes';

const DIRECTIONS = [
  { name: 'left', symbol: icons.arrowLeft, x: -1, y: 0 },
  { name: 'up', symbol: icons.arrowUp, x: 0, y: -1 },
  { name: 'down', symbol: icons.arrowDown, x: 0, y: 1 },
  { name: 'right', symbol: icons.arrowRight, x: 1, y: 0 },
] as const;

type Props = Pick<ComponentProps<typeof IconButton>, 'variant' | 'isDisabled'> & {
  getLabel: (directionName: (typeof DIRECTIONS)[number]['name']) => string;
  /** Receives a unit vector. */
  onPress: (direction: Point) => void;
};

/** The four buttons that replace a drag. */
export function ArrowButtons({ getLabel, onPress, ...buttonProps }: Props): ReactNode {
  return DIRECTIONS.map(({ name, symbol, x, y }) => (
    <IconButton
      key={name}
      symbol={symbol}
      label={getLabel(name)}
      isRepeatable
      onPress={() => onPress({ x, y })}
      {...buttonProps}
    />
  ));
}
