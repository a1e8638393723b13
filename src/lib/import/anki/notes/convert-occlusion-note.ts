import type { OcclusionBox } from '@/lib/cards/card-content';
import { parseCloze, type ClozePart } from '@/lib/cards/cloze';

import { getClozeNumber } from './convert-cloze-note';
import { getPolygonBounds, hasArea, type Bounds } from './shape-bounds';
import type { CardLayout } from '../template/card-layout';
import { renderContent, type FieldValues } from '../template/render-content';
import type { AnkiCard, ConvertedNote } from '../types';

/** A shape is a deletion: "{{c1::image-occlusion:rect:left=.1:top=.2:width=.3:height=.4}}". */
export function hasOcclusionShapes(html: string): boolean {
  return html.includes('::image-occlusion:');
}

/** Returns `null` for a text label, which hides nothing. */
function parseShapeBounds(shape: string): Bounds | null {
  const [, shapeKind, ...assignments] = shape.split(':');
  const properties: Record<string, string | undefined> = Object.fromEntries(
    assignments.map((assignment) => assignment.split('=')),
  );
  const { left, top, width, height, rx, ry, points = '' } = properties;
  const origin = { x: Number(left), y: Number(top) };
  switch (shapeKind) {
    case 'rect':
      return { ...origin, width: Number(width), height: Number(height) };
    case 'ellipse':
      return { ...origin, width: 2 * Number(rx), height: 2 * Number(ry) };
    case 'polygon':
      return getPolygonBounds(points);
    default:
      return null;
  }
}

function convertShape(part: ClozePart): OcclusionBox[] {
  if (part.kind !== 'deletion') return [];
  const bounds = parseShapeBounds(part.text);
  return bounds && hasArea(bounds) ? [{ variant: part.clozeNumber, ...bounds }] : [];
}

/** Converts a note of Anki's own Image Occlusion type. Its boxes keep Anki's units. */
export function convertOcclusionNote(
  layout: CardLayout,
  fieldValues: FieldValues,
  cards: AnkiCard[],
): ConvertedNote {
  const cardNumbers = cards.map(getClozeNumber);
  const occlusionBoxes = [...fieldValues.values()]
    .flatMap(parseCloze)
    .flatMap(convertShape)
    .filter(({ variant }) => cardNumbers.includes(variant));
  const content = renderContent(layout, fieldValues, { front: () => '', back: () => '' });
  return {
    content: { ...content, occlusionBoxes },
    cards: cards
      .filter((card) => occlusionBoxes.some(({ variant }) => variant === getClozeNumber(card)))
      .map((card) => ({ kind: 'occlusion', variant: getClozeNumber(card), source: card })),
  };
}
