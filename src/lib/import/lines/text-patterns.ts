const MAX_TITLE_LENGTH = 80;

/** `he said,"` */
const FINAL_PUNCTUATION = /[.,;:!?…。，、；：！？؟।—][\s"'”’»)\]」]*$/;
/** `the end.)` */
const SENTENCE_END = /[.!。！।]["'”’»)\]」]*$/;
/** "membrane" */
const LOWER_CASE_START = /^\p{Ll}/u;
/** "What is", "In which play", "In Hamlet, who", "True or false" */
const INTERROGATIVE_START =
  /^(?:(?:in|to|of|from) |[^"“,]{1,60}, )?(?:who|whom|whose|what|which|when|where|why|how|true or false)\b/i;
/** "Define osmosis.", "True or false: Bats are birds." */
const INSTRUCTION_START =
  /^(?:(?:define|describe|explain|name|list|state|identify|compare|give|calculate|translate|outline|discuss) (?!of |and |[-–—=:])|true or false\b|t\/f\b)/i;
/** "Lecture 4: The cell", "Unit II" */
const SECTION_LABEL = /^(?:lecture|chapter|unit|week|lesson|module|topic) (?:\d+|[IVX]+)\b/i;

export function endsInPunctuation(text: string): boolean {
  return FINAL_PUNCTUATION.test(text.slice(-4));
}

export function endsSentence(text: string): boolean {
  return SENTENCE_END.test(text.slice(-4));
}

export function endsInColon(text: string): boolean {
  const lastCharacter = text[text.length - 1];
  return lastCharacter === ':' || lastCharacter === '：';
}

export function removeFinalColon(text: string): string {
  return endsInColon(text) ? text.slice(0, -1).trimEnd() : text;
}

export function startsInLowerCase(text: string): boolean {
  return LOWER_CASE_START.test(text);
}

export function startsWithInterrogative(text: string): boolean {
  return INTERROGATIVE_START.test(text);
}

export function startsWithSectionLabel(text: string): boolean {
  return SECTION_LABEL.test(text);
}

/** Returns whether `text` asks for an answer without a question mark, or has a blank to fill. */
export function isInstruction(text: string): boolean {
  return text.includes('___') || INSTRUCTION_START.test(text);
}

export function isTitleText(text: string): boolean {
  return text !== '' && text.length <= MAX_TITLE_LENGTH && !endsInPunctuation(text);
}

export function countWords(text: string): number {
  return text.split(' ').length;
}
