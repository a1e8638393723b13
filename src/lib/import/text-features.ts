import { PAGE_BREAK } from './lines/metadata-lines';
import { hasDigitsAroundColon } from './lines/text-patterns';

/** Syntax that most texts lack. Without it, the rules that need it run for no line. */
export type TextFeatures = {
  hasBold: boolean;
  hasCloze: boolean;
  hasDisplayFormula: boolean;
  hasFrontWord: boolean;
  hasImage: boolean;
  hasMatchingExercise: boolean;
  /** Whether a line ends in "{", and any has a semicolon. */
  hasBraceCode: boolean;
  hasPageBreak: boolean;
  hasPipe: boolean;
  hasQuizScore: boolean;
  hasVerseReference: boolean;
};

/** `chunks` are the normalized text, in parts of whole lines. */
export function detectTextFeatures(chunks: string[]): TextFeatures {
  const hasFragment = (fragment: string): boolean =>
    chunks.some((chunk) => chunk.includes(fragment));
  return {
    hasBold: hasFragment('**'),
    hasCloze: hasFragment('{{c'),
    hasDisplayFormula: hasFragment('$$'),
    hasFrontWord: hasFragment('Front') || hasFragment('FRONT'),
    hasImage: hasFragment('!['),
    hasMatchingExercise: hasFragment('Match') || hasFragment('MATCH'),
    hasBraceCode: (hasFragment('{\n') || hasFragment('{ \n')) && hasFragment(';'),
    hasPageBreak: hasFragment(PAGE_BREAK),
    hasPipe: hasFragment('|'),
    hasQuizScore: hasFragment('Question ') && (hasFragment(' out of ') || hasFragment(' pts')),
    hasVerseReference: chunks.some(hasDigitsAroundColon),
  };
}
