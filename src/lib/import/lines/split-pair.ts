import type { InlineText, Pair } from './line';
import { countWords, endsInColon, endsSentence, isDigit, removeFinalColon } from './text-patterns';

const MAX_TERM_LENGTH = 90;
const MAX_TERM_WORD_COUNT = 8;
/** A dash further than this from a colon is punctuation inside the definition. */
const MAX_SUBTITLE_LENGTH = 20;

/** " - ", " = ", ": ", ":- ", "::" or a tab. Also matches "(a: b)" and `"a - b"`, to pass over them. */
const SEPARATOR_OR_ENCLOSURE =
  /[ \t](?:--?|[–—=])[ \t]|::(?<!\b[sS]td::):?|:-?[ \t]|：|\t|\([^()]*\)|（[^（）]*）|\[[^[\]]*\]|"[^"]*"|“[^“”]*”/g;
/** "-", "–" or "—" */
const DASH = /[-–—]/;
/** The ": " of ": definition". */
const LEADING_SEPARATOR = /^\s*(?:(?:--?|=|:-|[-=]>)\s|[–—→：]|:{1,3})\s*/;
/** The " -" of "**term -** definition". */
const TRAILING_SEPARATOR = / [-–—=]$/;
/** "Note", "e.g.", "For example": a front that says nothing about its back. */
const ASIDE_LABEL =
  /^(?:(?:for |an? |worked )?(?:examples?(?: \d+)?|instance)|ejemplo|exempl[eo]|esempio|beispiel|пример|例[文句]?|예문|e\.?g\.?|i\.?e\.?|ex\.?|n\.?b\.?|(?:side ?)?note|tip|hint|important|remember|recall|warning|where|so|then|thus|therefore|hence|but|and|or|also)$/i;
/** "It rained. Then" */
const SENTENCE_BOUNDARY = /[a-z]{3}[.!] [A-Z]/;
/** The "is " of "is a gland", or "means ". */
const DEFINING_VERB = /^ (?:(?:is|are) (?=an? |the )|means |refers? to )/;
/** The " (EMF)" after a term. */
const LEADING_REMARK = /^ \([^()]{1,60}\)/;
/** "The " */
const ARTICLE = /^(?:An?|The) $/;
/** The period of the run-in heading "Strengths.", but not of "E.m.f.". */
const FINAL_PERIOD = /\.(?<=[a-z]{5}\.)$/;
/** " Water moves" */
const CAPITALIZED_WORD = /^ \p{Lu}/u;

type Separator = { kind: Pair['separator']; start: number; end: number };

/** Returns the first separator, but prefers a dash to a colon, and a colon to a numeric range. */
function findSeparator(mask: string): Separator | null {
  let colon: Separator | null = null;
  let rangeDash: Separator | null = null;
  const pattern = SEPARATOR_OR_ENCLOSURE;
  pattern.lastIndex = 0;
  for (let match = pattern.exec(mask); match; match = pattern.exec(mask)) {
    const start = match.index;
    const end = pattern.lastIndex;
    const symbol = match[0].trim().charAt(0);
    if (colon && start - colon.end > MAX_SUBTITLE_LENGTH) break;
    if (symbol === '') return colon ?? { kind: 'tab', start, end };
    if (symbol === '=') return colon ?? { kind: 'equals', start, end };
    if (symbol === ':' || symbol === '：') {
      colon ??= { kind: 'colon', start, end };
      const subtitle = mask.slice(end, end + MAX_SUBTITLE_LENGTH + ' -'.length);
      if (!DASH.test(subtitle)) break;
    } else if (DASH.test(symbol)) {
      const isRange = isDigit(mask.charAt(start - 1)) && isDigit(mask.charAt(end));
      if (!isRange) return { kind: 'dash', start, end };
      rangeDash ??= { kind: 'dash', start, end };
    }
  }
  return colon ?? rangeDash;
}

/** Returns `term` without a final colon or spaced dash. */
export function removeFinalSeparator(term: string): string {
  const text = removeFinalColon(term);
  return text[text.length - 2] === ' ' ? text.replace(TRAILING_SEPARATOR, '') : text;
}

export function isAsideLabel(text: string): boolean {
  return ASIDE_LABEL.test(text);
}

/** Returns whether `mask` has a calculation such as "17-4=13" after `offset`. */
function hasCalculation(mask: string, offset: number): boolean {
  const signOffset = mask.indexOf('=', offset);
  return signOffset !== -1 && isDigit(mask.charAt(signOffset - 1));
}

function isAmbiguousSplit(mask: string, { kind, start, end }: Separator): boolean {
  if (kind === 'tab') return false;
  const front = mask.slice(0, start);
  if (front === '' || front.length > MAX_TERM_LENGTH) return true;
  if (kind === 'colon' && isAsideLabel(front)) return true;
  if (kind === 'equals' && (mask.includes(' = ', end) || hasCalculation(mask, end))) return true;
  if (!front.includes(' ')) return false;
  if (front.includes('. ') && SENTENCE_BOUNDARY.test(front)) return true;
  return countWords(front) > MAX_TERM_WORD_COUNT && !endsSentence(front);
}

/** Returns `text` after its leading separator, or null if it starts with none. */
export function matchLeadingSeparator(text: string): string | null {
  const match = LEADING_SEPARATOR.exec(text);
  return match && text.slice(match[0].length);
}

function splitAfterBoldTerm({ text, emphasisRanges }: InlineText): Pair | null {
  const range = emphasisRanges[0];
  if (range?.start !== 0 || range.end >= text.length - 1) return null;
  const term = text.slice(0, range.end);
  const remainder = text.slice(range.end);
  const front = removeFinalSeparator(term);
  const definition = front === term ? matchLeadingSeparator(remainder) : remainder.trim();
  if (definition)
    return { front, back: definition, separator: 'bold', isAmbiguous: isAsideLabel(front) };
  if (!remainder.startsWith(' ') || endsInColon(remainder)) return null;
  const heading = front.replace(FINAL_PERIOD, '');
  const isAmbiguous = !CAPITALIZED_WORD.test(remainder) || isAsideLabel(heading);
  return { front: heading, back: remainder.trim(), separator: 'verb', isAmbiguous };
}

/** Splits "**Mass** is the…" and "The **half-life** (t½) is the…" at the verb. */
function splitBoldDefinition({ text, emphasisRanges }: InlineText): Pair | null {
  const range = emphasisRanges[0];
  if (!range || endsInColon(text)) return null;
  if (range.start > 0 && !ARTICLE.test(text.slice(0, range.start))) return null;
  const termEnd = range.end + (LEADING_REMARK.exec(text.slice(range.end))?.[0].length ?? 0);
  const verb = DEFINING_VERB.exec(text.slice(termEnd))?.[0];
  if (!verb) return null;
  const front = removeFinalSeparator(text.slice(range.start, termEnd));
  return { front, back: text.slice(termEnd + verb.length), separator: 'verb', isAmbiguous: false };
}

/** Splits "term - definition" at its separator, or returns null if `line` has none. */
export function splitPair(line: InlineText): Pair | null {
  const boldPair =
    line.emphasisRanges.length > 0 ? (splitBoldDefinition(line) ?? splitAfterBoldTerm(line)) : null;
  if (boldPair && (boldPair.separator === 'bold' || !boldPair.isAmbiguous)) return boldPair;
  const separator = findSeparator(line.mask);
  if (!separator || separator.end === line.text.length) return boldPair;
  return {
    front: line.text.slice(0, separator.start).trim(),
    back: line.text.slice(separator.end).trim(),
    separator: separator.kind,
    isAmbiguous: isAmbiguousSplit(line.mask, separator),
  };
}
