import type { LineRange } from '../types';

/** Leaves room for the keyed options below `MAX_BACK_LENGTH`, beyond which the card is skipped. */
export const MAX_EXPLANATION_LENGTH = 3000;
const CODE_OF_A = 'A'.charCodeAt(0);
const LETTER_COUNT = 26;

/** "B", "✓ (b)", "Option B", "B and C", "DE" or "A is correct", but not the article of "A cell wall". */
const KEY_LETTERS =
  /^(?:(?:[Oo]ptions?|[Mm]ultiple answers:|[✓✔✅]\uFE0F?) )?[([]?([A-H]{2,5}$|[A-Ha-h](?:\)?(?:, ?|,? and | ?[&/] ?)\(?[A-Ha-h]\b)*)(?:[)\]]\.?|[.:,](?= |$)|$| [-–—|]| (?:is|are) correct\b|(?= [([\uD83C-\uD83E])|(?<=[B-H]) (?=[A-Z]))/;
/** The "B" and the "C" of "B and C". */
const KEY_LETTER = /[A-H]|\b[a-h]\b/g;
/** The " - " before an explanation. */
const LEADING_PUNCTUATION = /^[\s.,:;–—-]+/;
/** The " - " between the letter and the text of "(B) - Owl". */
const LEADING_DASH = /^ [-–—] /;
/** The "[Owl]" of "B [Owl]", capturing its text. */
const BRACKETED_TEXT = /^[([]([^()[\]]+)[)\]]$/;
/** "2) Owl", capturing the number and the text. */
const NUMBERED_KEY = /^\(?(\d)[.)] (.+)/;
/** The " makes" of the key "B. Pancreas makes insulin", whose option is "Pancreas". */
const CONTINUED_SENTENCE = /^ ?\w/;
/** A test bank's "PTS: 1 DIF: Easy REF: p. 12" or "Skill: Recall" after a key. */
const TEST_BANK_FIELDS =
  /(?:^|\s{1,20})(?:PTS|DIF|REF|OBJ|TOP|MSC|NAT|STA|BLM): .*|(?:^|\n)(?:Diff|Page Ref|Skill|LO|AACSB|Bloom['’]?s(?: Taxonomy)?|POINTS|DIFFICULTY|REFERENCES|KEYWORDS): .*/gm;

/** What an answer section says about question `number`. */
export type Key = { number: number; text: string; explanation: string; lineRange: LineRange };

export type KeyList = { keys: Key[]; endIndex: number };

export function removeTestBankFields(text: string): string {
  return text.includes(': ') ? text.replace(TEST_BANK_FIELDS, '') : text;
}

export function startsWithKeyLetters(text: string): boolean {
  return KEY_LETTERS.test(text);
}

function formatOption(text: string, index: number): string {
  return `${String.fromCharCode(CODE_OF_A + index)}) ${text}`;
}

/** Returns the "A) …" lines of the `options` at `indexes`, or of all of them. */
export function formatOptions(options: string[], indexes?: number[]): string {
  const lines =
    indexes?.map((index) => formatOption(options[index] ?? '', index)) ?? options.map(formatOption);
  return lines.join('\n');
}

/** Returns 0 for "A" and "a", 1 for "B" and "b", and so on. */
export function getLetterIndex(letter: string): number {
  const index = letter.charCodeAt(0) - CODE_OF_A;
  return index < LETTER_COUNT ? index : letter.toUpperCase().charCodeAt(0) - CODE_OF_A;
}

function simplifyText(text: string): string {
  return (text.endsWith('.') ? text.slice(0, -1) : text).toLowerCase();
}

export function isSameOption(first: string, second: string): boolean {
  return simplifyText(first) === simplifyText(second);
}

/** Returns the index of the option that `key` repeats, as "Owl" or as "2) Owl", or -1. */
export function findOptionByText(options: string[], key: string): number {
  const [, number, text = ''] = NUMBERED_KEY.exec(key) ?? [];
  return options.findIndex(
    (option, index) =>
      isSameOption(option, key) || (Number(number) === index + 1 && isSameOption(option, text)),
  );
}

/** Returns the options that `key` names, in full, and then whatever else `key` says. */
export function formatKeyedAnswer(options: string[], key: string): string {
  // A single letter is a key even if an option, such as the vitamin "C", has the same text.
  const letterIndex = key.length === 1 ? getLetterIndex(key) : -1;
  if (letterIndex >= 0 && letterIndex < options.length)
    return formatOption(options[letterIndex] ?? '', letterIndex);
  const textIndex = simplifyText(key).length > 1 ? findOptionByText(options, key) : -1;
  if (textIndex !== -1) return formatOptions(options, [textIndex]);

  const match = KEY_LETTERS.exec(key);
  const indexes = match?.[1]?.match(KEY_LETTER)?.map(getLetterIndex) ?? [];
  if (!match || indexes.some((index) => index >= options.length)) return key;
  const firstOption = simplifyText(options[indexes[0] ?? 0] ?? '');
  const afterLetters = key.slice(match[0].length).replace(LEADING_DASH, '').trim();
  const remainder = afterLetters.replace(BRACKETED_TEXT, '$1');
  const afterOption = remainder.slice(firstOption.length);
  const repeatsOption =
    remainder.toLowerCase().startsWith(firstOption) && !CONTINUED_SENTENCE.test(afterOption);
  const explanation = (repeatsOption ? afterOption : remainder).replace(LEADING_PUNCTUATION, '');
  const answer = formatOptions(options, indexes);
  return explanation ? `${answer}\n${explanation}` : answer;
}
