import type { FieldNode } from './template-nodes';

/** A word and its reading, after an optional separating space: " 食[た]". */
const FURIGANA = / ?([^ >[\]]{1,100})\[(?!sound:)([^[\]]+)\]/g;
const HTML_TAG = /<[^<>]*>/g;

/** Speech prints nothing. On a front, neither does an answer box or a collapsed hint. */
export function isFieldPrinted({ filters }: FieldNode, side: 'front' | 'back'): boolean {
  if (filters.some((filter) => filter.startsWith('tts'))) return false;
  return side === 'back' || !(filters.includes('type') || filters.includes('hint'));
}

/** Other filters change nothing. That includes `furigana`, because cards use Anki's notation. */
export function applyFieldFilter(html: string, filter: string): string {
  switch (filter) {
    case 'text':
      return html.replace(HTML_TAG, '');
    case 'kanji':
      return html.replaceAll('&nbsp;', ' ').replace(FURIGANA, '$1');
    case 'kana':
      return html.replaceAll('&nbsp;', ' ').replace(FURIGANA, '$2');
    default:
      return html;
  }
}
