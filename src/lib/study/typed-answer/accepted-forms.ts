import { removeFurigana, replaceWithReadings } from '@/lib/cards/text-runs';

import { isExpression } from './normalize-answer';

/** A semicolon or a spaced slash that is not inside brackets. */
const ALTERNATIVE_SEPARATOR = /(?:[;；؛]|\s\/\s)(?![^()[\]]*[)\]])/;

const OPTIONAL_PART = new RegExp(
  [
    // "(to) run", "bank [finance]" and "紅茶（こうちゃ）".
    String.raw`(?<![A-Za-z\d)\]'])(?:\([^()]*\)|\[[^[\]]*\])|（[^（）]*）`,
    // "friend(s)" and "colo(u)r", but not "sin(x)" or "iron(III)".
    String.raw`(?<=\p{L}{3})\((?![ntxyz]\))\p{Ll}+\)`,
  ].join('|'),
  'gu',
);

/** Each optional part doubles the number of forms. */
const MAX_OPTIONAL_PART_COUNT = 3;
const LETTER_OR_DIGIT = /[\p{L}\d]/u;

export function splitAlternatives(text: string): string[] {
  return text
    .split(ALTERNATIVE_SEPARATOR)
    .map((alternative) => alternative.trim())
    .filter(Boolean);
}

export function removeOptionalParts(text: string): string {
  if (isExpression(text)) return text;
  const requiredText = text.replace(OPTIONAL_PART, '').trim();
  return LETTER_OR_DIGIT.test(requiredText) ? requiredText : text;
}

function expandOptionalParts(text: string): string[] {
  const requiredText = removeOptionalParts(text);
  if (requiredText === text) return [text];
  let forms = [text];
  for (const part of text.match(OPTIONAL_PART)?.slice(0, MAX_OPTIONAL_PART_COUNT) ?? []) {
    forms = forms.flatMap((form) => [form, form.replace(part, '').trim()]);
  }
  return [...forms, requiredText];
}

/** Returns `expectedText` and its alternatives, with and without optional parts and readings. */
export function listAcceptedForms(expectedText: string): string[] {
  const spellings = new Set([removeFurigana(expectedText), replaceWithReadings(expectedText)]);
  const alternatives = new Set(
    [...spellings].flatMap((spelling) => [spelling, ...splitAlternatives(spelling)]),
  );
  return [...new Set([...alternatives].flatMap(expandOptionalParts))];
}
