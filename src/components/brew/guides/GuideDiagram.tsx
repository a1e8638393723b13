import type { ComponentType, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';

import { moduleColors } from '@/constants/theme';
import type { GuideId } from '@/lib/brew/catalog';

import { ExtractionDiagram } from './ExtractionDiagram';
import { GrindDiagram } from './GrindDiagram';
import { RatioDiagram } from './RatioDiagram';
import { TemperatureDiagram } from './TemperatureDiagram';

const WIDTH = 300;
const HEIGHT = 120;

/** Each diagram draws three equal columns, which the guide's legend labels. */
const DIAGRAMS: Record<GuideId, ComponentType> = {
  extraction: ExtractionDiagram,
  grind: GrindDiagram,
  temperature: TemperatureDiagram,
  ratio: RatioDiagram,
};

type Props = { guideId: GuideId };

export function GuideDiagram({ guideId }: Props): ReactNode {
  const Diagram = DIAGRAMS[guideId];
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <G
          fill="none"
          stroke={moduleColors.brew}
          strokeWidth={1.8}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Diagram />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { width: '100%', aspectRatio: WIDTH / HEIGHT } });
