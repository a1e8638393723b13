import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { colors, moduleColors } from '@/constants/theme';

const ROASTS = [
  { x: 50, levelY: 20, beanOpacity: 0.6 },
  { x: 150, levelY: 38, beanOpacity: 0.28 },
  { x: 250, levelY: 62, beanOpacity: 0.05 },
];

/** A thermometer beside a light, a medium and a dark bean. */
export function TemperatureDiagram(): ReactNode {
  return ROASTS.map(({ x, levelY, beanOpacity }) => (
    <G key={x} transform={`translate(${x - 19} 0)`}>
      <Path d="M-7 89V15a7 7 0 0 1 14 0V89a13 13 0 1 1-14 0Z" />
      <Path
        d="M12 20H19M12 31H16M12 42H19M12 53H16M12 64H19"
        strokeWidth={1.2}
        strokeOpacity={0.6}
      />
      <Path d={`M0 100V${levelY}`} strokeWidth={5} />
      <Circle cy={100} r={7} fill={moduleColors.brew} />
      <G transform="translate(36 94) rotate(28)">
        <Ellipse rx={13} ry={18} fill={colors.background} />
        <Ellipse rx={13} ry={18} fill={moduleColors.brew} fillOpacity={beanOpacity} />
        <Path d="M0-18C-8-5 8 5 0 18" />
      </G>
    </G>
  ));
}
