import { memo, type ReactNode } from 'react';
import { Path } from 'react-native-svg';

import type { Drawing } from './shapes';

type Props = { drawing: Drawing };

/** Renders inside an `Svg`. */
export const DrawingPaths = memo(function DrawingPaths({ drawing }: Props): ReactNode {
  return Object.entries(drawing).map(([name, { path, color, opacity, strokeWidth }]) => (
    <Path
      key={name}
      d={path}
      opacity={opacity}
      fill={strokeWidth ? 'none' : color}
      stroke={strokeWidth ? color : undefined}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  ));
});
