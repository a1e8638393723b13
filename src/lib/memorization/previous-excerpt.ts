import { getSpokenText } from '@/lib/cards/spoken-text';
import { collapseWhitespace } from '@/lib/text/collapse-whitespace';

import { removeStageDirections } from './tokenize-lines';

const MAX_EXCERPT_LENGTH = 60;
/** A line that would lose only a word or two stays whole. */
const MAX_WHOLE_LINE_LENGTH = 70;
/** A shorter last line, such as "Amen.", does not identify its position in the text. */
const MIN_LINE_LENGTH = 12;

/** Returns the last spoken line of `text`, or its end from a word boundary if there is one. */
export function extractEndExcerpt(text: string): string {
  const spokenText = removeStageDirections(getSpokenText(text));
  const lastLine = spokenText.slice(spokenText.lastIndexOf('\n') + 1).trim();
  const ending = collapseWhitespace(lastLine.length >= MIN_LINE_LENGTH ? lastLine : spokenText);
  const characters = Array.from(ending);
  if (characters.length <= MAX_WHOLE_LINE_LENGTH) return ending;

  const suffix = characters.slice(-MAX_EXCERPT_LENGTH).join('');
  return `…${suffix.slice(suffix.indexOf(' ') + 1)}`;
}
