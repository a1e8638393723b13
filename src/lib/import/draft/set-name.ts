import { endsInPunctuation, removeMarkup } from '@/lib/import/text/markup';
import type { ParsedCard, ParseResult } from '@/lib/import/types';
import { MAX_SET_NAME_LENGTH } from '@/lib/limits';

/** Reserves the length of the suffix that `makeNameUnique` appends. */
const MAX_SUGGESTION_LENGTH = MAX_SET_NAME_LENGTH - ' (9999)'.length;
const CHAPTER_OF_REFERENCE = /^(.+ \d+):\d+$/;
const TRAILING_SEPARATOR = /[\s:,;]+$/;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

function formatFileName(fileName: string): string {
  const stem = fileName.replace(/\.\w{1,8}$/, '');
  const words = stem.includes(' ') ? stem : stem.replace(/_+|(?<!\d)-+|-+(?!\d)/g, ' ');
  return words.trim().replace(/^\p{Ll}/u, (letter) => letter.toUpperCase());
}

function isUsableName(name: string | null | undefined): name is string {
  return Boolean(name && name.length <= MAX_SUGGESTION_LENGTH && LETTER_OR_DIGIT.test(name));
}

/** Names numbered verses after their chapter, and an unnumbered passage after its first line. */
function getPassageName({ front, back }: ParsedCard): string | undefined {
  if (front === 'Part 1') return back.split('\n')[0]?.replace(TRAILING_SEPARATOR, '');
  return CHAPTER_OF_REFERENCE.exec(front)?.[1];
}

/** Returns the first line of `text` if it precedes the cards and does not read as a sentence. */
export function findTitle(text: string, { cards, skippedLines }: ParseResult): string | null {
  const [line] = skippedLines;
  if (!line || cards.length === 0 || line.text.length > MAX_SET_NAME_LENGTH) return null;
  const isFirstLine =
    text
      .trimStart()
      .split(/[\r\n]/, 1)[0]
      ?.trim() === line.text;
  if (!isFirstLine || line.reason !== 'unrecognized') return null;
  const title = removeMarkup(line.text).replace(TRAILING_SEPARATOR, '');
  return isUsableName(title) && !endsInPunctuation(title) ? title : null;
}

/** Suggests a set name from the first usable one of `fileName`, `title` and `firstCard`. */
export function suggestSetName(
  fileName: string | null,
  title: string | null,
  firstCard: ParsedCard | undefined,
): string | undefined {
  const candidates = [
    fileName && formatFileName(fileName),
    title,
    firstCard && getPassageName(firstCard),
  ];
  return candidates.find(isUsableName);
}

/** Appends " (2)", " (3)" and so on to `name` until it is not among `existingNames`. */
export function makeNameUnique(name: string, existingNames: string[]): string {
  let uniqueName = name;
  for (let suffix = 2; existingNames.includes(uniqueName); suffix++)
    uniqueName = `${name} (${suffix})`;
  return uniqueName;
}
