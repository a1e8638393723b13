import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Polygon, Polyline, Stop } from 'react-native-svg';

import { Text } from '@/components/ui/content/Text';
import { colors, spacing } from '@/constants/theme';

const PLOT_HEIGHT = 88;
const DOT_RADIUS = 4;
const HIGHEST_Y = DOT_RADIUS;
const LOWEST_Y = PLOT_HEIGHT - spacing.md;
const MAX_LABEL_FONT_SCALE = 1.2;

type Props = {
  /** At least two values, oldest first. The vertical axis spans their range. */
  values: number[];
  color: string;
  startLabel: string;
  endLabel: string;
};

function calculatePoints(values: number[], width: number): { x: number; y: number }[] {
  const minValue = Math.min(...values);
  const valueRange = Math.max(...values) - minValue;
  return values.map((value, index) => {
    const heightFraction = valueRange === 0 ? 0.5 : (value - minValue) / valueRange;
    return {
      x: DOT_RADIUS + ((width - 2 * DOT_RADIUS) * index) / (values.length - 1),
      y: LOWEST_Y - heightFraction * (LOWEST_Y - HIGHEST_Y),
    };
  });
}

export function LineChart({ values, color, startLabel, endLabel }: Props): ReactNode {
  const [width, setWidth] = useState(0);
  const points = calculatePoints(values, width);
  const lastPoint = points.at(-1);
  const linePoints = points.map(({ x, y }) => `${x},${y}`).join(' ');

  return (
    <>
      <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {width > 0 && lastPoint && (
          <Svg width={width} height={PLOT_HEIGHT} style={StyleSheet.absoluteFill}>
            <Defs>
              <LinearGradient id="lineChartArea" x1="0" y1="0" x2="0" y2="1">
                <Stop offset={0} stopColor={color} stopOpacity={0.35} />
                <Stop offset={1} stopColor={color} stopOpacity={0} />
              </LinearGradient>
            </Defs>
            <Polygon
              points={`${DOT_RADIUS},${PLOT_HEIGHT} ${linePoints} ${lastPoint.x},${PLOT_HEIGHT}`}
              fill="url(#lineChartArea)"
            />
            <Polyline
              points={linePoints}
              fill="none"
              stroke={color}
              strokeWidth={2.5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
            <Circle cx={lastPoint.x} cy={lastPoint.y} r={DOT_RADIUS} fill={color} />
          </Svg>
        )}
      </View>
      <View style={styles.axis}>
        <Text variant="caption" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
          {startLabel}
        </Text>
        <Text variant="caption" color={colors.text} maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
          {endLabel}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  plot: { height: PLOT_HEIGHT },
  axis: { flexDirection: 'row', justifyContent: 'space-between', marginTop: spacing.xs },
});
