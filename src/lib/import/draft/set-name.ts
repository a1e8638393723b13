import type { NoteDraft } from '@/lib/cards/card-content';
import { getSpokenText } from '@/lib/cards/spoken-text';
import { MAX_SET_NAME_LENGTH } from '@/lib/limits';

import type { ImportDraft } from './import-draft';

/** Reserves the length of the suffix that `buildUniqueName` appends. */
const MAX_SUGGESTION_LENGTH = MAX_SET_NAME_LENGTH - ' (9999)'.length;
const CHAPTER_OF_REFERENCE = /^(.+ \d+):\d+$/;
/** A sheet name that the spreadsheet program generated: "Sheet1". */
const DEFAULT_SHEET_NAME = /^Sheet ?\d+$/i;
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
function getPassageName({ front, back }: NoteDraft): string | undefined {
  if (front === 'Part 1') return back.split('\n')[0]?.replace(TRAILING_SEPARATOR, '');
  return CHAPTER_OF_REFERENCE.exec(front)?.[1];
}

/** Returns the name of the selected sheet or of the file that `notes` came from, if any. */
export function getSourceName({
  fileName,
  sheets,
  sheetIndex,
}: ImportDraft['notes']): string | null {
  const sheetName = sheets[sheetIndex]?.name;
  if (sheetName && !DEFAULT_SHEET_NAME.test(sheetName)) return sheetName;
  return fileName && formatFileName(fileName);
}

/** Suggests a set name from the first usable one of `sourceName`, `title` and `firstNote`. */
export function suggestSetName(
  sourceName: string | null,
  title: string | null | undefined,
  firstNote: NoteDraft | undefined,
): string | undefined {
  // A name is plain text, so it keeps no formula marks or furigana brackets.
  const namesFromText = [title, firstNote && getPassageName(firstNote)].map(
    (name) => name && getSpokenText(name),
  );
  return [sourceName, ...namesFromText].find(isUsableName);
}

/** Appends " (2)", " (3)" and so on to `name` until it is not among `existingNames`. */
export function buildUniqueName(name: string, existingNames: string[]): string {
  let uniqueName = name;
  for (let suffix = 2; existingNames.includes(uniqueName); suffix++)
    uniqueName = `${name} (${suffix})`;
  return uniqueName;
}
