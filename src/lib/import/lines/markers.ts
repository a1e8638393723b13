import { MIN_NESTING_INDENT, type Line } from './line';

const TAB_WIDTH = 4;
const FIRST_SYMBOL_FONT_CHARACTER = '\uF000';
const LETTER_SEARCH_LINE_COUNT = 30;

/** Indentation and quote marks: "  > ". The signs in "> 100 bpm", ">=" and ">> 2" are text. */
const LINE_PREFIX =
  /^(?:[ \t\u3000]*>(?!=|>(?![-_[$A-Z\t]| [A-Z$]|$)| ?\d+(?![.)] |\d)| [-–—=] [a-z]+ than) ?){0,8}\s*/;
/** "[!note]- " with any emoji shortcode after it, or the "!!! note " and ":::tip " of site generators. */
const CALLOUT_MARK =
  /^(?:\[![\w-]+\][+-]? *(?::\w+: *)?|\[!(?=[\w ]+\]$)|(?:!!!|\?\?\?\+?|:{3,4}) ?(?:note|info|tip|hint|warning|caution|danger|important|example|question|abstract|success)\b *)/i;
const CALLOUT_INITIALS = new Set('[!?:');
/** The "> " of "- > Owls hunt" or "- > [!note]", but not of "- > 5 eggs" or "- > A means". */
const BULLETED_QUOTE = /^> (?:\[!|\*\*|[A-Z][a-z])/;
/** The title of `!!! note "Owls"` or of "[!Barn owls]", capturing its text. */
const ENCLOSED_TITLE = /^"([^"]*)"$|^([\w ]+)\]$/;
/** "## ", or the marks of "##Owls" and "#Barn owls", but not of the tags "#Owls #exam". */
const HEADING_MARK = /^(#{1,6})(?:[ \t]+|(?<=##)(?=[A-Z])|(?=[A-Z][a-z]\w* \w[^#:]*$))/;
/** The "• " of "## • Owls", the " ##" of "## Owls ##" or the " :owl:" of "Owls :owl:", but not the end of "Room #". */
const HEADING_DECORATION = /^• | (?:#{2,6}|:[a-z_]{3,30}:)$/g;
/** The "# of" of "- # of cases", whose number sign is text. */
const NUMBER_SIGN = /^#(?!#| [A-Z[*])/;
/** "- ", "•", Word's "o" before a tab, or the hyphen of "-Makes ATP" but not of "-ing". */
const BULLET =
  /^(?:(?:[-*+.–—·]|\\-|-{2,6})[ \t]|[•◦▪‣●○■➢➤❖⁃▸►◆❑\uF000-\uF8FF]|[o§Ø](?:\t| {2})|-(?=[A-Z][a-z]|[a-z]+ [a-z]+ ))\s*/y;
/** "[x] " */
const CHECKBOX = /^(?:\[[ xX]\]|[☐☑☒])(?:\s+|$)/;
const CHECKBOX_INITIALS = new Set('[☐☑☒');
/**
 * "1. ", "(2) ", "3.Mix", "４、", an exam's "___ 5. ", the "7- " of a question or the "6 " of the key
 * "6 (B) - ", but not "3.14".
 */
const NUMBER_MARKER =
  /^(?:_{2,20} {0,4})?\(?(\d{1,6})(?:[.)](?:\)?\s+|$|(?=\p{Lu}|\p{L}{2}|¿))|[．、）](?!\d)\s*| (?=\([A-H]\) [-–—] )|(?<!\d{4}) ?- (?=\p{Lu}\S* \S+ .*\?$))/u;
const NUMBER_MARKER_INITIALS = new Set('0123456789(_');
/** "a) ", "(B) ", "iv. ", "D.Neon", "d.neon", "a- ", "A、", or "*C. " and "✓ C. " with the mark of a correct option. */
const LETTER_MARKER =
  /^(?:\*|[✓✔✅]\uFE0F? ?)?\(?(?:[a-pA-P]|[ivx]{1,5}|[IVX]{1,5})[.)](?:\s+|$|(?=[A-Z\d](?!\.)|[a-z]{3,}(?: |$))|(?<=^\w\)|^\([A-H]\))(?=\w))|^(?:[a-h]- +|[A-H](?:[、．]|\.(?=[\u3040-\uD7A3])))/y;
/** The "E" of "E. " or the "iv" of "(iv.". */
const LETTERS_BEFORE_PERIOD = /[a-z]+(?=\.)/i;
/** "B. " at the start of an input line, after any bullet or emphasis. */
const SOURCE_LETTER_MARKER =
  /^[-*>#\s✓✔✅]{0,20}([A-Za-z]{1,4})(?:\.|-(?= ))(?:$|[\s*\u3040-\uD7A3]|[A-Z\d](?!\.)|[a-z]{3,}(?: |$))/;
/** The "B) " or "B: " below an "A. ". */
const MISTYPED_SECOND_MARKER = /^\s*B[):] /;

/** Word's default bullets, which are the only sign of a line's level when it is pasted. */
const BULLET_LEVELS = new Map(
  Object.entries({ o: 1, '◦': 1, '○': 1, '§': 2, '▪': 2, '■': 2, '\uF0A7': 2 }),
);
const ADJACENT_ROMAN_NUMERALS = new Map(Object.entries({ i: 'ii', v: 'iv', x: 'ix' }));

/** Returns what the sticky `pattern` matches at the start of `text`, without a match array. */
function matchPrefix(pattern: RegExp, text: string): string {
  pattern.lastIndex = 0;
  return pattern.test(text) ? text.slice(0, pattern.lastIndex) : '';
}

/** A quote mark counts as indentation, so that quoted lines nest below the line above them. */
export function measureIndent(prefix: string): number {
  return prefix.includes('\t')
    ? prefix.replaceAll('\t', ' '.repeat(TAB_WIDTH)).length
    : prefix.length;
}

export function getLinePrefix(source: string): string {
  const content = source.trimStart();
  if (content[0] !== '>') return source.slice(0, source.length - content.length);
  return LINE_PREFIX.exec(source)?.[0] ?? '';
}

function getCalloutTitle(content: string): string {
  return content.replace(CALLOUT_MARK, '').replace(ENCLOSED_TITLE, '$1$2');
}

/** Reads the indentation and any heading mark or bullet into `line`, and returns the rest. */
export function readBlockMarkers(line: Line, source: string): string {
  const prefix = getLinePrefix(source);
  let content = source.slice(prefix.length).trimEnd();
  if (prefix !== '') {
    line.isQuoted = prefix.includes('>');
    line.indent = measureIndent(prefix) + (line.isQuoted && prefix.endsWith('>') ? 1 : 0);
  }
  if (CALLOUT_INITIALS.has(content.charAt(0)) && CALLOUT_MARK.test(content)) {
    line.indent = Math.max(0, line.indent - MIN_NESTING_INDENT);
    return getCalloutTitle(content);
  }

  const bullet = matchPrefix(BULLET, content);
  if (bullet) {
    line.kind = 'bullet';
    line.marker = bullet[0] === '\\' ? '-' : bullet.trimEnd();
    const level = BULLET_LEVELS.get(line.marker);
    if (level) line.indent += level * MIN_NESTING_INDENT;
    // A private-use character of Word's symbol fonts has no glyph on a phone.
    if (line.marker >= FIRST_SYMBOL_FONT_CHARACTER) line.marker = '•';
    content = content.slice(bullet.length);
    if (content[0] === '>' && BULLETED_QUOTE.test(content))
      content = getCalloutTitle(content.slice('> '.length));
  }
  const heading = content[0] === '#' ? HEADING_MARK.exec(content) : null;
  if (heading?.[1] && !(bullet && NUMBER_SIGN.test(content))) {
    line.kind = 'heading';
    line.marker = '';
    line.headingLevel = heading[1].length;
    return content.slice(heading[0].length).replace(HEADING_DECORATION, '');
  }
  const checkbox = CHECKBOX_INITIALS.has(content.charAt(0)) && CHECKBOX.exec(content)?.[0];
  if (!checkbox) return content;
  line.kind = 'checkbox';
  line.marker = checkbox.trimEnd();
  return content.slice(checkbox.length);
}

/** Returns whether `source` starts with the marker before or after `letter`. */
function startsWithAdjacentLetter(source: string | undefined, letter: string): boolean {
  const other = source && SOURCE_LETTER_MARKER.exec(source)?.[1];
  if (!other) return false;
  if (other.length === 1) return Math.abs(other.charCodeAt(0) - letter.charCodeAt(0)) === 1;
  return ADJACENT_ROMAN_NUMERALS.get(letter.toLowerCase()) === other.toLowerCase();
}

/** Distinguishes the marker of "E. Spleen", near "D." or "F.", from the initial of "E. coli". */
function hasAdjacentLetter(letter: string, sourceLines: string[], lineIndex: number): boolean {
  if (letter === 'A' && MISTYPED_SECOND_MARKER.test(sourceLines[lineIndex + 1] ?? '')) return true;
  for (let distance = 1; distance <= LETTER_SEARCH_LINE_COUNT; distance++) {
    if (startsWithAdjacentLetter(sourceLines[Math.max(0, lineIndex - distance)], letter))
      return true;
    if (startsWithAdjacentLetter(sourceLines[lineIndex + distance], letter)) return true;
  }
  return false;
}

/** Returns the letters of `marker` if it can also be text: "E. ", "E.", the prefix "a- ", or all of `mask`. */
function getPossibleInitial(marker: string, mask: string): string | undefined {
  if (marker === mask) return LETTERS_BEFORE_PERIOD.exec(marker)?.[0];
  const punctuation = marker.slice(1);
  return punctuation === '. ' || punctuation === '.' || punctuation === '- '
    ? marker[0]
    : undefined;
}

function moveTextToMarker(line: Line, length: number): void {
  // The heading "(a)" has no other text.
  if (line.kind === 'heading' && length === line.text.length) return;
  line.marker = line.text.slice(0, length).trimEnd();
  const isMasked = line.mask !== line.text;
  line.text = line.text.slice(length);
  line.mask = isMasked ? line.mask.slice(length) : line.text;
  if (line.emphasisRanges.length === 0) return;
  line.emphasisRanges = line.emphasisRanges
    .map(({ start, end }) => ({ start: Math.max(0, start - length), end: end - length }))
    .filter(({ end }) => end > 0);
}

/** Reads a leading number or letter of `line.text`, which may have stood inside bold marks. */
export function readSequenceMarker(line: Line, sourceLines: string[]): void {
  const number = NUMBER_MARKER_INITIALS.has(line.mask.charAt(0)) && NUMBER_MARKER.exec(line.mask);
  if (number) {
    line.number = Number(number[1]);
    if (line.kind !== 'heading') line.kind = 'numbered';
    moveTextToMarker(line, number[0].length);
    return;
  }
  const marker = matchPrefix(LETTER_MARKER, line.mask);
  if (marker === '') return;
  const initial = getPossibleInitial(marker, line.mask);
  if (initial && !hasAdjacentLetter(initial, sourceLines, line.startIndex)) return;
  if (line.kind !== 'heading') line.kind = 'lettered';
  moveTextToMarker(line, marker.length);
}
