import { classifyQuestion, classifyTruthStatement, matchLabel } from './classify-question';
import { convertInlineMarkup } from './convert-inline-markup';
import { createLine, HEADING_LEVELS, isFullyEmphasized, type Line } from './line';
import { readBlockMarkers, readSequenceMarker } from './markers';
import { splitPair } from './split-pair';
import { isTitleText, removeFinalColon } from './text-patterns';

/** No indentation, bullet or heading mark starts with one of these. Word has the bullet "o". */
const PLAIN_INITIALS = new Set('0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnpqrstuvwxyz');
/** The second character of a marker such as "a)". */
const SHORT_MARKER_ENDS = new Set('.)-、．');
/** The first characters of sequence markers that are longer than "a)": "12.", "(b)", "iv.". */
const LONG_MARKER_INITIALS = new Set('0123456789(_*ivxIVX✓✔✅');
/** Inline markup needs one of these, "==" or "%%": the "*" of "*term*". */
const MARKUP_CHARACTERS = '*_`$<&[\\~^#';
const QUESTION_MARKS = '?？؟';
/** A character that inline markup, a pair separator or a question needs. Most lines have none. */
const SIGNIFICANT_CHARACTER = /[-*_`$<&[\\=~^%#:?\t–—：？؟]/g;
/** "https://example.org", "Source: <https://example.org>", "[Reference](https://…)", "[^1]: …" */
const LINK_LINE =
  /^(?:\*{0,2}(?:sources?|references?|explanation|link|doi|see(?: also)?)[:*]{0,3} *)?(?:<?https?:\/\/\S+|\[[^[\]]*\]\((?:https?:\/\/|#)\S*\)\.?)$|^\[\^[\w-]+\]:/i;
/** "← [Back to the index](../index.md)", "[Next: Owls](owls.md)" */
const NAVIGATION_LINE =
  /^[^\w[!]{0,4}\[\W{0,4}(?:back to |(?:back|previous|next)(?::|\W{0,3}\]))[^()]{0,80}\(/i;
/** "=== Owls ===" or "OWLS ========", capturing the title. */
const RULED_HEADING = /^(?:=+ )?([^=:–—]{1,80}) (?:={4,}|(?<=^=.*)===)$/;

/** Markdown's line break: the only backslash of "Barn owl\", but not that of "C:\" or "slash - \". */
const HARD_LINE_BREAK = /^[^\\]*[^\s:\\]\\$/;

/** The rules that may apply to a line. A false value rules them out. */
type LineFeatures = { hasMarkup: boolean; hasSeparator: boolean; hasQuestionMark: boolean };

function isMarkupCharacter(character: string, nextCharacter: string | undefined): boolean {
  if (character === '=' || character === '%') return nextCharacter === character;
  return MARKUP_CHARACTERS.includes(character);
}

/** False for the hyphen of "well-known" and the colon of "3:16", but true for that of "https://". */
function isSeparatorCharacter(character: string, nextCharacter: string | undefined): boolean {
  if (nextCharacter === ' ' || character === '\t' || character === '：') return true;
  return character === ':' && (nextCharacter === ':' || nextCharacter === '/');
}

function isLinkLine(content: string): boolean {
  if (!content.includes('//') && !content.includes(']')) return false;
  return LINK_LINE.test(content) || NAVIGATION_LINE.test(content);
}

/** Finds the features of `text` in one scan. */
function detectLineFeatures(text: string): LineFeatures {
  const features = { hasMarkup: false, hasSeparator: false, hasQuestionMark: false };
  SIGNIFICANT_CHARACTER.lastIndex = 0;
  while (SIGNIFICANT_CHARACTER.test(text)) {
    const offset = SIGNIFICANT_CHARACTER.lastIndex - 1;
    const character = text.charAt(offset);
    if (QUESTION_MARKS.includes(character)) features.hasQuestionMark = true;
    else if (isMarkupCharacter(character, text[offset + 1])) features.hasMarkup = true;
    else if (isSeparatorCharacter(character, text[offset + 1])) features.hasSeparator = true;
  }
  return features;
}

/** Reads `content` into `line`, and returns the features of the resulting `line.mask`. */
function readInlineMarkup(line: Line, content: string): LineFeatures {
  line.text = content;
  line.mask = content;
  const features = detectLineFeatures(content);
  if (!features.hasMarkup && !features.hasSeparator) return features;
  if (line.kind !== 'heading' && line.kind !== 'checkbox' && isLinkLine(content))
    line.kind = 'link';
  if (features.hasMarkup) Object.assign(line, convertInlineMarkup(content));
  if (content.includes('\t')) line.text = line.text.replaceAll('\t', ' ');
  return features.hasMarkup ? detectLineFeatures(line.mask) : features;
}

/** Makes `line` a heading if `content` is one, and returns `content` without its rules. */
function readRuledHeading(line: Line, content: string): string {
  const title = line.kind === 'text' && content.endsWith('=') && RULED_HEADING.exec(content)?.[1];
  if (!title) return content;
  line.kind = 'heading';
  line.headingLevel = 1;
  return title;
}

function removeHardLineBreak(content: string): string {
  return content.endsWith('\\') && HARD_LINE_BREAK.test(content) ? content.slice(0, -1) : content;
}

function mayHaveSequenceMarker({ mask }: Line): boolean {
  return SHORT_MARKER_ENDS.has(mask.charAt(1)) || LONG_MARKER_INITIALS.has(mask.charAt(0));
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
  const content = PLAIN_INITIALS.has(source.charAt(0))
    ? source.trimEnd()
    : readBlockMarkers(line, source);
  const features = readInlineMarkup(line, readRuledHeading(line, removeHardLineBreak(content)));
  const hasEmphasis = line.emphasisRanges.length > 0;
  if (hasEmphasis && isBoldHeading(line)) line.headingLevel = HEADING_LEVELS.bold;
  if (line.kind !== 'checkbox' && line.kind !== 'link' && mayHaveSequenceMarker(line))
    readSequenceMarker(line, sourceLines);

  line.label = matchLabel(line.mask);
  if (line.label) line.number ??= line.label.number;
  if (line.kind === 'link') return line;
  if (features.hasSeparator || hasEmphasis) line.pair = splitPair(line);
  if (features.hasQuestionMark) classifyQuestion(line);
  else if (line.text.endsWith(')')) classifyTruthStatement(line);
  return line;
}

/** Converts a cell of a Markdown table to card text. */
export function convertCellMarkup(
  cell: string,
): Pick<Line, 'text' | 'media' | 'missingMediaCount'> {
  const text = cell.trim();
  return detectLineFeatures(text).hasMarkup
    ? convertInlineMarkup(text)
    : { text, media: [], missingMediaCount: 0 };
}

/** Returns the text of one input line without its list marker and inline markup. */
export function convertLineToCardText(source: string): string {
  return classifyLine(source).text;
}
