import { Parser } from 'htmlparser2';

import type { OcclusionBox } from '@/lib/cards/card-content';
import type { HtmlAttributes } from '@/lib/import/html/html-elements';

import { fitBoxToImage, getPolygonBounds, hasArea, type Bounds } from './shape-bounds';
import type { ConvertedNote } from '../types';

// The Image Occlusion Enhanced add-on makes one note per box, and lays an SVG over each side's image.
const QUESTION_MASK_SUFFIX = '-Q.svg';
const ANSWER_MASK_SUFFIX = '-A.svg';
const ASKED_SHAPE_CLASS = 'qshape';
const MASK_VARIANT = 1;

/** Turns a note of the add-on into an occlusion note without boxes. Returns any other unchanged. */
export function separateOcclusionMask(note: ConvertedNote): ConvertedNote {
  const { content, cards } = note;
  const maskName = content.frontMedia.find((name) => name.endsWith(QUESTION_MASK_SUFFIX));
  if (maskName === undefined || content.frontMedia.length < 2) return note;
  return {
    maskName,
    content: {
      ...content,
      frontMedia: content.frontMedia.filter((name) => name !== maskName),
      backMedia: content.backMedia.filter((name) => !name.endsWith(ANSWER_MASK_SUFFIX)),
    },
    cards: cards.map(({ source }) => ({ kind: 'occlusion', variant: MASK_VARIANT, source })),
  };
}

function getElementBounds(tagName: string, attributes: HtmlAttributes): Bounds | null {
  const readNumber = (name: string): number => parseFloat(attributes[name] ?? '0');
  switch (tagName) {
    case 'svg':
    case 'rect':
      return {
        x: readNumber('x'),
        y: readNumber('y'),
        width: readNumber('width'),
        height: readNumber('height'),
      };
    case 'ellipse':
      return {
        x: readNumber('cx') - readNumber('rx'),
        y: readNumber('cy') - readNumber('ry'),
        width: 2 * readNumber('rx'),
        height: 2 * readNumber('ry'),
      };
    case 'polygon':
      return getPolygonBounds(attributes.points ?? '');
    default:
      return null;
  }
}

/** Returns a box for each shape that the question mask `svg` asks for. */
export function parseOcclusionMask(svg: string): OcclusionBox[] {
  const boxes: OcclusionBox[] = [];
  const openClassNames: (string | undefined)[] = [];
  let canvas: Bounds | null = null;

  function openTag(tagName: string, attributes: HtmlAttributes): void {
    openClassNames.push(attributes.class);
    const bounds = getElementBounds(tagName, attributes);
    canvas ??= bounds;
    if (!bounds || !canvas || !openClassNames.includes(ASKED_SHAPE_CLASS)) return;
    if (hasArea(bounds)) boxes.push(fitBoxToImage({ variant: MASK_VARIANT, ...bounds }, canvas));
  }

  const handler = { onopentag: openTag, onclosetag: () => openClassNames.pop() };
  new Parser(handler, { xmlMode: true }).end(svg);
  return boxes;
}
