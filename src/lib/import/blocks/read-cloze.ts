import { listClozeNumbers } from '@/lib/cards/cloze';

import { attachMedia, getSourceRange, type ReaderContext } from './block';
import type { Line } from '../lines/line';
import type { Block } from '../outline/outline-node';

export function isClozeLine({ mask }: Line): boolean {
  return mask.includes('{{c') && listClozeNumbers(mask).length > 0;
}

/** Reads a line with "{{c1::…}}" as one card, whatever separators it holds. */
export function readCloze(context: ReaderContext, line: Line, index: number): Block | null {
  if (!isClozeLine(line)) return null;
  const card = { front: line.text, back: '', lineRange: getSourceRange(context, index, index + 1) };
  attachMedia(card, 'frontMedia', [line]);
  return { kind: 'cloze', cards: [card], endIndex: index + 1 };
}
