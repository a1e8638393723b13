const SUPERSCRIPT_RUN = /[⁰¹²³⁴-⁹⁺⁻]+/g;
const VULGAR_FRACTION = /[¼-¾⅐-⅞]/g;
const INVISIBLE_CHARACTER = /[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;

/** Signs that a phone keyboard lacks, each with what users type in its place. */
const KEYBOARD_SIGNS: [pattern: RegExp, replacement: string][] = [
  [/[\u2010-\u2015\u2212]/g, '-'],
  [/[‘’ʼ′]/g, "'"],
  [/[\u2044÷]/g, '/'],
  [/[×·⋅]|(?<=\d ?)x(?= ?\d)/g, '*'],
  [/≤/g, '<='],
  [/≥/g, '>='],
  [/→/g, '->'],
  // "m^2" may be typed as "m2", but "10^2" is not "102".
  [/(?<=[a-z])\^/g, ''],
];

/** The gap in "1, 2" or "1 2", which must not become "12". */
const NUMBER_GAP = /(?<=\d)[\s,]+(?=\d)/g;
const RATIO_COLON = /(?<=\d) ?: ?(?=\d)/g;
const GROUPED_THOUSANDS = /(?<![\d.,])[1-9]\d{0,2}(?:,\d{3})+(?!\d)/g;
const BARE_DECIMAL_POINT = /(?<![\p{L}\d.])\.(?=\d)/gu;

const SENTENCE_PUNCTUATION = new RegExp(
  [
    String.raw`[;?¿¡"“”„«»。、「」『』《》・،؛؟।]`,
    // Not the marks inside "2.5", "2,5" and "3:1".
    String.raw`[.,:](?!\d)|(?<!\d)[.,:]`,
    // Not the prime of "f'(x)".
    String.raw`'(?!\()`,
    // Not the signs in "n!", "5!" and "!=".
    String.raw`!(?<!(?:^|[^\p{L}\d])[nk\d]!)(?!=)`,
  ].join('|'),
  'gu',
);

/** The hyphens of "T-cell", "COVID-19" and "fast - slow", but no minus of "-5", "a-b" or "Cl-". */
const WORD_HYPHEN =
  /-(?<=\p{L}{2}-)(?=[\p{L}\d])|-(?<=[\p{L}\d]-)(?=\p{L}{2})|-(?<=\p{L}{2} -)(?= \p{L}{2})/gu;

const BRACKET = /[()[\]]/g;
const EXPRESSION_SYNTAX = /[=+*^×÷−-]|\)[\d/]|\/\(|^[[(]\d/;
const PROSE_WORD = /\p{L}{4}/u;

/** Returns whether the brackets of `text` carry meaning, as in "2(x + 1)" and "Ca(OH)2". */
export function isExpression(text: string): boolean {
  return EXPRESSION_SYNTAX.test(text) && !PROSE_WORD.test(text);
}

function normalizeCharacters(text: string): string {
  const compatibleText = text
    .replace(SUPERSCRIPT_RUN, '^$&')
    .replace(VULGAR_FRACTION, ' $&')
    .replace(INVISIBLE_CHARACTER, '')
    .normalize('NFKC')
    .toLowerCase();
  return KEYBOARD_SIGNS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    compatibleText,
  );
}

function normalizeNumbers(text: string): string {
  return text
    .replace(BARE_DECIMAL_POINT, '0.')
    .replace(NUMBER_GAP, ',')
    .replace(RATIO_COLON, ':')
    .replace(GROUPED_THOUSANDS, (digits) => digits.replaceAll(',', ''));
}

/** Removes case and sentence punctuation from `text`, unless it consists of punctuation. */
export function normalizeAnswer(text: string): string {
  const characters = normalizeNumbers(normalizeCharacters(text)).trim();
  const words = characters.replace(SENTENCE_PUNCTUATION, ' ');
  return (isExpression(characters) ? words : words.replace(BRACKET, ' ')).trim() || characters;
}

export function removeWordHyphens(text: string): string {
  return text.replace(WORD_HYPHEN, ' ');
}

export function removeWhitespace(text: string): string {
  return text.replace(/\s+/g, '');
}
