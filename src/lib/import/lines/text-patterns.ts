export const MAX_TITLE_LENGTH = 80;

const SENTENCE_END_MARKS = new Set('.!。！।');
const PUNCTUATION_MARKS = new Set([...SENTENCE_END_MARKS, ...',;:?…，、；：？؟—']);
const CLOSING_MARKS = new Set(`"'”’»)]」 `);

/** "membrane" */
const LOWER_CASE_START = /^\p{Ll}/u;
/** "USES OF A LIBRARY." */
const UPPER_CASE_TITLE = /^\p{Lu}{2,20} [\p{Lu} ,&/'’-]{6,70}\.?$/u;
/** "(not in the exam)", but not the tuple "(x, y)". */
const BRACKETED_REMARK = /^\(\p{L}+ \p{L}+ .*\)\.?$/u;
const INTERROGATIVE = String.raw`(?:wh(?:o|om|ose|at|ich|en|ere|y)|how|true or false)\b`;
/** "What is", "In which play", "True or false" */
const INTERROGATIVE_START = new RegExp(`^(?:(?:in|to|of|from) )?${INTERROGATIVE}`, 'i');
/** "In Hamlet, who" */
const INTERROGATIVE_AFTER_CLAUSE = new RegExp(`^[^"“,]{1,60}, ${INTERROGATIVE}`, 'i');
/** "Define osmosis.", "True or false: Bats are birds." */
const INSTRUCTION_START =
  /^(?:(?:define|describe|explain|name|list|state|identify|compare|give|calculate|translate|outline|discuss) (?!of |and |[-–—=:])|true or false\b|t\/f\b)/i;
/** "Lecture 4: The cell", "Unit II", "Part B" */
const SECTION_LABEL =
  /^(?:(?:lecture|chapter|unit|week|lesson|module|topic|slide) (?:\d+|[IVX]+)|(?:part|section) (?:[A-F]|[IVX]+))(?![\w'’])/i;

/** Returns the last character before any closing marks: the period of `the end.")`. */
function getFinalCharacter(text: string): string {
  let index = text.length - 1;
  while (index > 0 && CLOSING_MARKS.has(text.charAt(index))) index--;
  return text.charAt(index);
}

export function isDigit(character: string): boolean {
  return character >= '0' && character <= '9';
}

/** Returns whether `text` has a colon like that of "3:16". */
export function hasDigitsAroundColon(text: string): boolean {
  for (let offset = text.indexOf(':'); offset !== -1; offset = text.indexOf(':', offset + 1)) {
    if (isDigit(text.charAt(offset + 1)) && isDigit(text.charAt(offset - 1))) return true;
  }
  return false;
}

export function endsInPunctuation(text: string): boolean {
  return PUNCTUATION_MARKS.has(getFinalCharacter(text));
}

export function endsSentence(text: string): boolean {
  return SENTENCE_END_MARKS.has(getFinalCharacter(text));
}

/** Many writers type ":-" for a colon. */
export function endsInColon(text: string): boolean {
  const lastCharacter = text[text.length - 1];
  return lastCharacter === ':' || lastCharacter === '：' || text.endsWith(':-');
}

export function removeFinalColon(text: string): string {
  if (!endsInColon(text)) return text;
  return text.slice(0, text.endsWith(':-') ? -2 : -1).trimEnd();
}

export function startsInLowerCase(text: string): boolean {
  return LOWER_CASE_START.test(text);
}

export function startsWithInterrogative(text: string): boolean {
  return (
    INTERROGATIVE_START.test(text) || (text.includes(',') && INTERROGATIVE_AFTER_CLAUSE.test(text))
  );
}

export function startsWithSectionLabel(text: string): boolean {
  return SECTION_LABEL.test(text);
}

/** Returns whether `text` asks for an answer without a question mark, or has a blank to fill. */
export function isInstruction(text: string): boolean {
  return text.includes('___') || INSTRUCTION_START.test(text);
}

export function isBracketedRemark(text: string): boolean {
  return text[0] === '(' && BRACKETED_REMARK.test(text);
}

export function isTitleText(text: string): boolean {
  return text !== '' && text.length <= MAX_TITLE_LENGTH && !endsInPunctuation(text);
}

export function isUpperCaseTitle(text: string): boolean {
  return UPPER_CASE_TITLE.test(text);
}

export function countWords(text: string): number {
  let wordCount = 1;
  for (let offset = text.indexOf(' '); offset !== -1; offset = text.indexOf(' ', offset + 1))
    wordCount++;
  return wordCount;
}

export function countOccurrences(text: string, fragment: string): number {
  return text.includes(fragment) ? text.split(fragment).length - 1 : 0;
}

export function isSameName(first: string, second: string): boolean {
  return first.length === second.length && first.toLowerCase() === second.toLowerCase();
}
