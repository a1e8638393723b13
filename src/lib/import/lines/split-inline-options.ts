/** The space before "B) ", "(c) " or "D、" inside a line. */
const SPACE_BEFORE_OPTION = /\s(?=\(?[a-hA-H]\) |[A-H](?:\. |[．、]|\.[\u3040-\uD7A3]))/;
/** "A) ", "(b) ", "C. " or "D、", capturing the letter. */
const OPTION_MARKER = /^\(?([a-hA-H])(?:[.)] |[．、]|\.[\u3040-\uD7A3])/;
/** The end of a question, or of a stem such as "The largest organ is:". */
const STEM_END = /\?$|^\d+[.)] .*[:_]$/;
/** The " and" of "A. Lincoln and B. Obama", whose letters are initials. */
const FINAL_CONJUNCTION = / (?:and|&)$/;

/** Splits "Which? A) x B) y" or "a) x b) y" into one line per option, or returns null. */
export function splitInlineOptions(source: string): string[] | null {
  const parts = source
    .trim()
    .split(SPACE_BEFORE_OPTION)
    .map((part) => part.trim());
  const hasStem = STEM_END.test(parts[0] ?? '');
  const letterCodes = parts
    .slice(hasStem ? 1 : 0)
    .map((part) => OPTION_MARKER.exec(part)?.[1]?.charCodeAt(0) ?? NaN);
  const [firstCode = NaN] = letterCodes;
  const isSequence = letterCodes.every((code, index) => code === firstCode + index);
  const isProse = parts.some((part) => FINAL_CONJUNCTION.test(part));
  return letterCodes.length > 1 && isSequence && !isProse ? parts : null;
}
