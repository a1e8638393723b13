import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { masteryColors } from '@/constants/theme';
import type { MasteryLevel } from '@/lib/study/mastery';

const CHECK_PATH = 'M7.8 12.3L10.8 15.2L16.3 9.3';
const SECTOR_PATH = 'M12 12V5.8A6.2 6.2 0 1 1 7.6 16.4Z';

type Props = { masteryLevel: MasteryLevel };

/** An empty, partly filled or checked circle, so that the level does not depend on color. */
export function MasteryIcon({ masteryLevel }: Props): ReactNode {
  const color = masteryColors[masteryLevel];
  const strokeProps = { fill: 'none', stroke: color, strokeWidth: 1.8 };
  return (
    <Svg aria-hidden width={22} height={22} viewBox="0 0 24 24">
      <Circle cx={12} cy={12} r={9.3} {...strokeProps} />
      {masteryLevel === 'learning' && <Path d={SECTOR_PATH} fill={color} />}
      {masteryLevel === 'known' && (
        <Path d={CHECK_PATH} strokeLinecap="round" strokeLinejoin="round" {...strokeProps} />
      )}
    </Svg>
  );
}
