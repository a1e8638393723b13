import { classifyQuestion, getLabelNumber, matchLabel } from './classify-question';
import { convertInlineMarkup } from './convert-inline-markup';
import { createLine, HEADING_LEVELS, isFullyEmphasized, type Line } from './line';
import { readBlockMarkers, readSequenceMarker } from './markers';
import { splitPair } from './split-pair';
import { isTitleText, removeFinalColon } from './text-patterns';

/** Two letters, as in "Osmosis", with which no marker starts except a Roman numeral. */
const UNMARKED_START = /^(?:[A-HJ-UWYZa-hj-uwyz][A-Za-z]|[IVXivx][a-hj-uwyz])/;
/** No indentation, bullet or heading mark starts with one of these. */
const PLAIN_FIRST_CHARACTERS = new Set('0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ');
/** A character that inline markup, a pair separator or a question needs. Most lines have none. */
const SIGNIFICANT_CHARACTER = /[-*_`$<&[\\=~^%#:?\t–—：？؟]/;
/** A character that inline markup needs: the "*" of "*term*". */
const MARKUP_CHARACTER = /[*_`$<&[\\~^#]|==|%%/;
/** "https://example.org", "Source: <https://example.org>", "[Reference](https://…)", "[^1]: …" */
const LINK_LINE =
  /^(?:\*{0,2}(?:sources?|references?|explanation|link|doi|see(?: also)?)[:*]{0,3} *)?(?:<?https?:\/\/\S+|\[[^[\]]*\]\((?:https?:\/\/|#)\S*\)\.?)$|^\[\^[\w-]+\]:/i;
/** "=== Owls ===" or "OWLS ========", capturing the title. */
const RULED_HEADING = /^(?:=+ )?([^=:–—]{1,80}) (?:={4,}|(?<=^=.*)===)$/;

function isLinkLine(content: string): boolean {
  return (content.includes('//') || content.includes(']')) && LINK_LINE.test(content);
}

/** Returns whether `line` has a character that can separate a front from a back. */
function readInlineMarkup(line: Line, content: string): boolean {
  line.text = content;
  line.mask = content;
  const offset = content.search(SIGNIFICANT_CHARACTER);
  if (offset === -1) return false;
  if (line.kind !== 'heading' && line.kind !== 'checkbox' && isLinkLine(content))
    line.kind = 'link';
  if (MARKUP_CHARACTER.test(content.slice(offset)))
    Object.assign(line, convertInlineMarkup(content));
  if (content.includes('\t')) line.text = line.text.replaceAll('\t', ' ');
  return line.kind !== 'link';
}

/** Makes `line` a heading if `content` is one, and returns `content` without its rules. */
function readRuledHeading(line: Line, content: string): string {
  const title = content.endsWith('=') && line.kind === 'text' && RULED_HEADING.exec(content)?.[1];
  if (!title) return content;
  line.kind = 'heading';
  line.headingLevel = 1;
  return title;
}

function isBoldHeading(line: Line): boolean {
  return (
    line.kind === 'text' &&
    line.indent === 0 &&
    isFullyEmphasized(line) &&
    isTitleText(removeFinalColon(line.text))
  );
}

/** Classifies `source`, which is line `index` of `sourceLines` and outside every code block. */
export function classifyLine(source: string, index = 0, sourceLines: string[] = []): Line {
  const line = createLine('text', '', index);
  const isUnmarked = UNMARKED_START.test(source);
  const hasNoBlockMarker = isUnmarked || PLAIN_FIRST_CHARACTERS.has(source.charAt(0));
  const content = hasNoBlockMarker ? source.trimEnd() : readBlockMarkers(line, source);
  const canSplit = readInlineMarkup(line, readRuledHeading(line, content));
  if (line.emphasisRanges.length > 0 && isBoldHeading(line))
    line.headingLevel = HEADING_LEVELS.bold;
  if (!isUnmarked && line.kind !== 'checkbox' && line.kind !== 'link')
    readSequenceMarker(line, sourceLines);

  const { mask } = line;
  line.label = matchLabel(mask);
  if (line.label?.kind === 'question') line.number ??= getLabelNumber(line.label);
  if (canSplit) {
    line.pair = splitPair(line);
    if (mask.includes('?') || mask.includes('？') || mask.includes('؟')) classifyQuestion(line);
  }
  return line;
}

/** Converts a cell of a Markdown table to card text. */
export function convertCellMarkup(
  cell: string,
): Pick<Line, 'text' | 'media' | 'missingMediaCount'> {
  const text = cell.trim();
  return MARKUP_CHARACTER.test(text)
    ? convertInlineMarkup(text)
    : { text, media: [], missingMediaCount: 0 };
}

/** Returns the text of one input line without its list marker and inline markup. */
export function convertLineToCardText(source: string): string {
  return classifyLine(source).text;
}
