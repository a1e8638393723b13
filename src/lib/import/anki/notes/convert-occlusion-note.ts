import type { OcclusionBox } from '@/lib/cards/card-content';

import type { ClozeDeletion } from './cloze-deletions';
import { getClozeNumber } from './convert-cloze-note';
import { clipBounds, getPolygonBounds, type Bounds } from './shape-bounds';
import type { CardLayout } from '../template/card-layout';
import { renderContent, type FieldValues } from '../template/render-content';
import type { AnkiCard, ConvertedNote } from '../types';

/** A shape is written as "image-occlusion:rect:left=.1:top=.2:width=.3:height=.4". */
export function isOcclusionShape({ answer }: ClozeDeletion): boolean {
  return answer.startsWith('image-occlusion:');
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
      return clipBounds({ ...origin, width: Number(width), height: Number(height) });
    case 'ellipse':
      return clipBounds({ ...origin, width: 2 * Number(rx), height: 2 * Number(ry) });
    case 'polygon':
      return clipBounds(getPolygonBounds(points));
    default:
      return null;
  }
}

function convertShape({ numbers, answer }: ClozeDeletion): OcclusionBox[] {
  const bounds = parseShapeBounds(answer);
  return bounds ? numbers.map((variant) => ({ variant, ...bounds })) : [];
}

/** Converts a note of Anki's own Image Occlusion type, whose `deletions` are shapes. */
export function convertOcclusionNote(
  layout: CardLayout,
  fieldValues: FieldValues,
  cards: AnkiCard[],
  deletions: ClozeDeletion[],
): ConvertedNote {
  const cardNumbers = cards.map(getClozeNumber);
  const occlusionBoxes = deletions
    .filter(isOcclusionShape)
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
