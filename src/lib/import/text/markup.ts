const BULLET = /^(?:[-*+.–—·] +|[•◦▪‣●○\uF0B7] *)/;
const LIST_NUMBER =
  /^(?:#{1,6} )?(\d{1,6})(?:[.)](?: +|$|(?=\p{Lu}|\p{L}{2}|¿))|[．、）](?!\d) *)/u;
const HEADING_MARK = /^#{1,6} +/;
const HORIZONTAL_RULE = /^[-*_=—][-*_=— ]{2,}$/;
// Leaves `2**3**2` and `__init__` unchanged.
const BOLD = /(?<![\w*])\*\*(?! )([^*]+)(?<! )\*\*(?!\*)|(?<!\w)__(?![a-z]+__)([^_]+)__(?!\w)/g;
const FINAL_PUNCTUATION = /[.,;:!?…。，、；：！？؟।—][\s"'”’»)\]」*]*$/;

type ListItem = { number: number; text: string };

export function removeBold(text: string): string {
  return text.includes('**') || text.includes('__') ? text.replace(BOLD, '$1$2') : text;
}

export function isBullet(line: string): boolean {
  return BULLET.test(line);
}

export function removeBullet(line: string): string {
  return line.replace(BULLET, '');
}

export function isHeading(line: string): boolean {
  return HEADING_MARK.test(line);
}

export function removeHeadingMark(line: string): string {
  return line.replace(HEADING_MARK, '');
}

export function isPipeRow(line: string): boolean {
  return line.startsWith('|') && line.endsWith('|') && line.slice(1, -1).includes('|');
}

/** Returns whether `line` is a Markdown heading, horizontal rule or table row. */
export function isSectionBreak(line: string): boolean {
  return isHeading(line) || HORIZONTAL_RULE.test(line) || isPipeRow(line);
}

/** Matches "1. text" and "1) text", also in bold or as a heading. */
export function matchListItem(line: string): ListItem | null {
  const plainLine = removeBold(line);
  const match = LIST_NUMBER.exec(plainLine);
  return match && { number: Number(match[1]), text: plainLine.slice(match[0].length) };
}

export function endsInPunctuation(text: string): boolean {
  return FINAL_PUNCTUATION.test(text.slice(-5));
}

export function startsInLowerCase(text: string): boolean {
  return /^\p{Ll}/u.test(text);
}

/** Returns the index of the first non-blank line from `startIndex` on, or `lines.length`. */
export function skipBlankLines(lines: string[], startIndex: number): number {
  let index = startIndex;
  while (lines[index] === '') index++;
  return index;
}

/** Returns the index of the first line from `startIndex` on that is blank or matches `isEnd`. */
export function findBlockEnd(
  lines: string[],
  startIndex: number,
  isEnd?: (line: string, index: number) => boolean,
): number {
  for (let index = startIndex; ; index++) {
    const line = lines[index];
    if (!line || isEnd?.(line, index)) return index;
  }
}
