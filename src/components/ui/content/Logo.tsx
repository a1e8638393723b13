import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { LOGO_SHAPES, LOGO_VIEW_BOX_SIZE } from '@/constants/logo';

type Props = { size: number };

export function Logo({ size }: Props): ReactNode {
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${LOGO_VIEW_BOX_SIZE} ${LOGO_VIEW_BOX_SIZE}`}
    >
      {LOGO_SHAPES.map(({ path, fill }) => (
        <Path key={path} d={path} fill={fill} />
      ))}
    </Svg>
  );
}
