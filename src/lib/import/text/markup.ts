const BULLET = /^(?:[-*+.–—·] +|[•◦▪‣●○\uF0B7] *)/;
const LIST_NUMBER =
  /^(?:#{1,6} )?(\d{1,6})(?:[.)](?: +|$|(?=\p{Lu}|\p{L}{2}|¿))|[．、）](?!\d) *)/u;
const HEADING_MARK = /^#{1,6} +/;
const HORIZONTAL_RULE = /^[-*_=—][-*_=— ]{2,}$/;
// Leaves `2**3**2` and `__init__` unchanged.
const BOLD = /(?<![\w*])\*\*(?! )([^*]+)(?<! )\*\*(?!\*)|(?<!\w)__(?![a-z]+__)([^_]+)__(?!\w)/g;
const ITALIC_LINE = /^(\*{1,3}|_)([^*_]+)\1$/;
const FINAL_PUNCTUATION = /[.,;:!?…。，、；：！？؟।—][\s"'”’»)\]」*]*$/;

type ListItem = { number: number; text: string };

export function removeBold(text: string): string {
  return text.includes('*') || text.includes('_') ? text.replace(BOLD, '$1$2') : text;
}

export function isBullet(line: string): boolean {
  return BULLET.test(line);
}

export function removeBullet(line: string): string {
  return isBullet(line) ? line.replace(BULLET, '') : line;
}

export function isHeading(line: string): boolean {
  return line.startsWith('#') && HEADING_MARK.test(line);
}

/** Removes a heading mark, a bullet, bold markers, and italic markers around the whole line. */
export function removeMarkup(line: string): string {
  const text = removeBold(removeBullet(isHeading(line) ? line.replace(HEADING_MARK, '') : line));
  return text.startsWith('*') || text.startsWith('_') ? text.replace(ITALIC_LINE, '$2') : text;
}

export function isPipeRow(line: string): boolean {
  return line.startsWith('|') && line.endsWith('|') && line.slice(1, -1).includes('|');
}

/** Returns whether `line` is the row under a Markdown table's header: "|:--|--:|". */
export function isAlignmentRow(line: string): boolean {
  return line.includes('|') && line.includes('-') && /^[|:\- ]+$/.test(line);
}

/** Returns whether `line` is a Markdown heading, horizontal rule or table row. */
export function isSectionBreak(line: string): boolean {
  return isHeading(line) || HORIZONTAL_RULE.test(line) || isPipeRow(line);
}

/** Returns whether `line` starts with a digit, ignoring markup. */
export function startsWithNumber(line: string): boolean {
  return /^[#*_[ ]{0,9}[\d¹²³⁴-⁹]/.test(line);
}

/** Matches "1. text" and "1) text", also in bold or as a heading. */
export function matchListItem(line: string): ListItem | null {
  if (!startsWithNumber(line)) return null;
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
