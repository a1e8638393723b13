import { getMediaKind } from '@/lib/media/media-file-name';

import { hasArea, type Bounds } from './shape-bounds';
import type { ConvertedNote } from '../types';

// The Closet add-on, on which AnKing's "IO-one by one" is built, stores boxes as text for its script
// to draw: "[#!occlusions [[rect1::20,20,50,10]] #]". The values are x, y, width and height in pixels.
const BOX_TAG = /\[\[rect[hrs]?(\d*)::([^[\]]*)\]\]/g;
const BOX_LIST = /\[#!occlusions[^[\]]*#\]/g;
const BOX_VARIANT = 1;

/** A `cardNumber` of 0 belongs to every card of the note. */
export type ClosetBox = { cardNumber: number; bounds: Bounds };

function hasBoxTags(html: string): boolean {
  return html.includes('[[rect');
}

export function parseClosetBoxes(html: string): ClosetBox[] {
  if (!hasBoxTags(html)) return [];
  return [...html.matchAll(BOX_TAG)].flatMap(([, cardNumber, values = '']) => {
    const [x = NaN, y = NaN, width = NaN, height = NaN] = values.split(',').map(parseFloat);
    const bounds = { x, y, width, height };
    return hasArea(bounds) ? { cardNumber: Number(cardNumber), bounds } : [];
  });
}

export function removeClosetBoxes(html: string): string {
  return hasBoxTags(html) ? html.replace(BOX_TAG, '').replace(BOX_LIST, '') : html;
}

/** A note type with one template, which reveals the boxes one by one, asks for all of them. */
export function selectAskedBoxes(
  boxes: ClosetBox[],
  ordinal: number,
  templateCount: number,
): ClosetBox[] {
  if (templateCount === 1) return boxes;
  return boxes.filter(({ cardNumber }) => cardNumber === 0 || cardNumber === ordinal + 1);
}

/** Lays `boxes` over the first image of `note`. Without a box or an image, returns it unchanged. */
export function applyClosetBoxes(note: ConvertedNote, boxes: ClosetBox[]): ConvertedNote {
  if (boxes.length === 0) return note;
  const { frontMedia, backMedia } = note.content;
  const imageName = [...frontMedia, ...backMedia].find((name) => getMediaKind(name) === 'image');
  if (imageName === undefined) return note;

  return {
    content: {
      ...note.content,
      frontMedia: [imageName, ...frontMedia.filter((name) => name !== imageName)],
      backMedia: backMedia.filter((name) => name !== imageName),
      occlusionBoxes: boxes.map(({ bounds }) => ({ variant: BOX_VARIANT, ...bounds })),
    },
    cards: note.cards.map(({ source }) => ({ kind: 'occlusion', variant: BOX_VARIANT, source })),
  };
}
