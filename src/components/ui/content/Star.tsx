import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { colors } from '@/constants/theme';

const STAR_PATH =
  'M12 2.8L14.9 8.8L21.5 9.7L16.7 14.3L17.9 20.9L12 17.7L6.1 20.9L7.3 14.3L2.5 9.7L9.1 8.8Z';

type Props = { isFilled: boolean; size: number; color?: string };

/** Drawn as a path, because Android's symbol font has no filled variant. */
export function Star({ isFilled, size, color = colors.warning }: Props): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={STAR_PATH}
        fill={isFilled ? color : 'none'}
        stroke={isFilled ? color : colors.textTertiary}
        strokeWidth={1.4}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
