import type { Line } from './line';

/** What follows the letter in Chinese, Japanese and Korean, without a space: "A、" or "A.云". */
const UNSPACED_MARKER_END = /[．、]|\.[\u3040-\uD7A3]/.source;
/** The second option of "A) x B) y", or the last of "C) x D) y". */
const INLINE_OPTION_HINT = new RegExp(
  String.raw`[bdBD](?<=\s\(?.)(?:[.)] |${UNSPACED_MARKER_END})`,
);
/** The space before "B) ", "(c) " or "D、" inside a line. */
const SPACE_BEFORE_OPTION = new RegExp(
  String.raw`\s(?=\(?[a-hA-H]\) |[A-H](?:\. |${UNSPACED_MARKER_END}))`,
);
/** "A) ", "(b) ", "C. " or "D、", capturing the letter. */
const OPTION_MARKER = new RegExp(String.raw`^\(?([a-hA-H])(?:[.)] |${UNSPACED_MARKER_END})`);
/** The end of a question, or of a stem such as "The largest organ is:". */
const STEM_END = /\?$|^\d+[.)] .*[:_]$/;
/** The " and" of "A. Lincoln and B. Obama", whose letters are initials. */
const FINAL_CONJUNCTION = / (?:and|&)$/;

export function mayHaveInlineOptions({ kind, pair, mask }: Line): boolean {
  const canHaveOptions =
    kind === 'lettered' ||
    // Without a line "B." nearby, "A." has been taken for a label or an initial.
    mask.startsWith('A.') ||
    (pair !== null && (kind === 'numbered' || pair.separator === 'questionMark'));
  return canHaveOptions && INLINE_OPTION_HINT.test(mask);
}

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
