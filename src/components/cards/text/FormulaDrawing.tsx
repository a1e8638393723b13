import { memo, useId, type ReactNode } from 'react';
import type { ColorValue } from 'react-native';
import Svg, { ClipPath, G, Line, Path, Rect, Text as SvgText } from 'react-native-svg';

import type { FormulaShape } from '@/lib/cards/formula/formula-shapes';
import { UNITS_PER_EM, type TypesetFormula } from '@/lib/cards/formula/typeset-formula';

function ClippedGroup({ shape }: { shape: FormulaShape & { kind: 'clip' } }): ReactNode {
  const clipId = useId();
  return (
    <G transform={shape.transform}>
      <ClipPath id={clipId}>
        <Rect {...shape.bounds} />
      </ClipPath>
      <G clipPath={`url(#${clipId})`}>{shape.children.map(renderShape)}</G>
    </G>
  );
}

function renderShape(shape: FormulaShape, index: number): ReactNode {
  switch (shape.kind) {
    case 'path':
      return <Path key={index} {...shape.props} />;
    case 'rect':
      return <Rect key={index} {...shape.props} />;
    case 'line':
      return <Line key={index} {...shape.props} />;
    case 'text':
      return (
        <SvgText key={index} {...shape.props}>
          {shape.text}
        </SvgText>
      );
    case 'group':
      return (
        <G key={index} {...shape.props}>
          {shape.children.map(renderShape)}
        </G>
      );
    case 'clip':
      return <ClippedGroup key={index} shape={shape} />;
  }
}

type Props = { typeset: TypesetFormula; emSize: number; color: ColorValue };

export const FormulaDrawing = memo(function FormulaDrawing({
  typeset,
  emSize,
  color,
}: Props): ReactNode {
  const { widthEm, heightEm, ascentEm, shapes } = typeset;
  // A native `Svg` truncates its size, so the view box grows to whole points.
  const width = Math.ceil(widthEm * emSize);
  const height = Math.ceil(heightEm * emSize);
  const viewBox = [0, -ascentEm, width / emSize, height / emSize].map((em) => em * UNITS_PER_EM);
  return (
    <Svg viewBox={viewBox.join(' ')} width={width} height={height} color={color}>
      {shapes.map(renderShape)}
    </Svg>
  );
});
