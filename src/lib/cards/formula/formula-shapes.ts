import type { LiteElement, LiteNode } from 'mathjax-full/js/adaptors/lite/Element.js';

/** The SVG attributes that are drawn, with their prop names. */
const PROP_NAMES = Object.entries({
  d: 'd',
  fill: 'fill',
  'font-family': 'fontFamily',
  'font-size': 'fontSize',
  'font-style': 'fontStyle',
  height: 'height',
  stroke: 'stroke',
  'stroke-width': 'strokeWidth',
  transform: 'transform',
  width: 'width',
  x: 'x',
  x1: 'x1',
  x2: 'x2',
  y: 'y',
  y1: 'y1',
  y2: 'y2',
});

/** MathJax leaves the rules of a table to its style sheet. */
const TABLE_RULE_PROPS = { fill: 'none', strokeWidth: '70' };
const BACKGROUND_PROPS = { fillOpacity: '0.16', rx: '240', stroke: 'none' };

type ShapeProps = Record<string, string>;

/** The subset of SVG that formulas need. It has no links and no external images. */
export type FormulaShape =
  | { kind: 'path' | 'rect' | 'line'; props: ShapeProps }
  | { kind: 'text'; props: ShapeProps; text: string }
  | { kind: 'group'; props: ShapeProps; children: FormulaShape[] }
  | { kind: 'clip'; transform: string; bounds: ShapeProps; children: FormulaShape[] };

function convertAttributes(attributes: LiteElement['attributes']): ShapeProps {
  const props: ShapeProps = {};
  for (const [attributeName, propName] of PROP_NAMES) {
    if (attributeName in attributes) props[propName] = String(attributes[attributeName]);
  }
  if (attributes['data-line'] || attributes['data-frame']) return { ...props, ...TABLE_RULE_PROPS };
  return attributes['data-bgcolor'] ? { ...props, ...BACKGROUND_PROPS } : props;
}

/** MathJax crops a stretched glyph with a nested `svg`, which react-native-svg cannot position. */
function convertNestedSvg({ attributes, children }: LiteElement): FormulaShape {
  const [x = '0', y = '0', width = '0', height = '0'] = String(attributes.viewBox).split(' ');
  return {
    kind: 'clip',
    transform: `translate(${(attributes.x ?? 0) - Number(x)},${(attributes.y ?? 0) - Number(y)})`,
    bounds: { x, y, width, height },
    children: convertSvgNodes(children),
  };
}

function convertElement(element: LiteElement): FormulaShape[] {
  const { kind, attributes, children } = element;
  const props = convertAttributes(attributes);
  switch (kind) {
    case 'svg':
      return [convertNestedSvg(element)];
    case 'g': {
      // Each shape is a native view, so a group without effect is omitted.
      const shapes = convertSvgNodes(children);
      return Object.keys(props).length === 0
        ? shapes
        : [{ kind: 'group', props, children: shapes }];
    }
    case 'text': {
      const text = children.map((child) => ('value' in child ? child.value : '')).join('');
      return [{ kind, props, text }];
    }
    case 'path':
      return props.d ? [{ kind, props }] : [];
    case 'rect':
    case 'line':
      return [{ kind, props }];
    default:
      return [];
  }
}

export function convertSvgNodes(nodes: LiteNode[]): FormulaShape[] {
  return nodes.flatMap((node) => ('attributes' in node ? convertElement(node) : []));
}
