import { isFullyEmphasized, type Line } from '../lines/line';
import { hasOpenEnd } from '../lines/sentence-patterns';
import { countWords, endsInColon } from '../lines/text-patterns';

/** A longer line says something of its own besides pointing to its picture. */
const MAX_REMARK_WORD_COUNT = 8;

/** "Figure 3: A wing", "Image credit: Ann Lee" */
const CAPTION =
  /(?:fig(?:ure|\.)?|image|photo|diagram|screenshot) (?:\d[\d.-]*|credits?(?=:))(?:[:.] | [-–—] |$)/;
/** "See the diagram below.", "(see slide 4)" */
const INSTRUCTION_TO_LOOK =
  /\(?(?:see|refer to|look at|insert) (?:the )?(?:above |below |lecture )?(?:diagram|figure|image|picture|graph|screenshot|slide)s?\b.{0,30}$/;
/** "The table below summarizes", "This diagram shows" */
const DESCRIPTION =
  /(?:the|this) (?:following |above |below )?(?:diagram|figure|image|picture|graph|table|chart) (?:above |below )?(?:shows|summari[sz]es|illustrates|lists|depicts)\b[^.]{0,100}[.:]?$/;
const PICTURE_TEXT = new RegExp(
  `^(?:${CAPTION.source}|${INSTRUCTION_TO_LOOK.source}|${DESCRIPTION.source})`,
  'i',
);
/** "as shown below", "like this", "the following" */
const POINTER = /\b(?:below|shown|here|following|like (?:this|so)|diagram|figure|picture)\b/i;
/** What the picture of a formula leaves of "Since ![](x.png) is even" or "of ![](x.png), so". */
const GAP = /[a-z,] {2}[a-z]| [,.](?: |$)|^[,.] /;

/** Returns whether a word of `line` was a picture, such as that of a formula, and is lost. */
export function hasGap({ text, missingMediaCount }: Line): boolean {
  return missingMediaCount > 0 && (GAP.test(text) || hasOpenEnd(text));
}

/** Returns whether `line` only introduces or describes a picture or a table that its card lacks. */
export function isPictureRemark(line: Line): boolean {
  const { kind, text, pair, missingMediaCount, isAboveMissingMedia } = line;
  if ((kind === 'text' || kind === 'bullet') && PICTURE_TEXT.test(text)) return true;
  if ((missingMediaCount === 0 && !isAboveMissingMedia) || kind === 'numbered') return false;
  if (countWords(text) > MAX_REMARK_WORD_COUNT || pair?.isAmbiguous === false) return false;
  return isFullyEmphasized(line) || endsInColon(text) || hasOpenEnd(text) || POINTER.test(text);
}
