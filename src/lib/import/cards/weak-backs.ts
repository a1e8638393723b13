import type { Draft } from './card-draft';
import { isPlainPoint } from './node-role';
import { MAX_WRITTEN_BACK_LENGTH, type BackPart } from './split-back';
import type { Line } from '../lines/line';
import { findVerbEnd } from '../lines/sentence-patterns';
import { countWords, endsSentence } from '../lines/text-patterns';

const MAX_FRAGMENT_WORD_COUNT = 5;
const MAX_FRAGMENT_COUNT = 2;
const MIN_COURSE_TERM_COUNT = 2;

/** "midterm", "due date": words about running a course. */
const COURSE_TERM =
  /\b(?:midterm|(?:the|final|this) exam|quiz|homework|coursework|(?:the|this|your) assignment|syllabus|due (?:date|on|by)|(?:closed|open)[ -]book|office hours|lab report|(?:lecture|course) (?:notes|slides)|(?:next|last|every) week|full marks|plagiarism|submit your|will be (?:graded|marked|tested))/gi;
/** A formula or an equation, which is a full answer however short: "\(x\)", "v = d/t". */
const NOTATION = /[\\=]/;
/** "Ann Lee, 3 May". A script without spaces has no word count. */
const SPACED_SCRIPT = /^[ -\u052F\u2010-\u2027]*$/;

function isFragment({ kind, text, pair, media }: Line): boolean {
  if (kind !== 'text' || media.length > 0 || countWords(text) > MAX_FRAGMENT_WORD_COUNT)
    return false;
  if (pair || endsSentence(text) || findVerbEnd(text) !== -1) return false;
  return SPACED_SCRIPT.test(text) && !NOTATION.test(text);
}

/**
 * Returns whether all that is left for the back of a heading, after its children have become
 * cards, is a byline, a date or the label of a missing picture.
 */
export function hasOnlyFragments({ node, role, points }: Draft): boolean {
  if (role !== 'parent' || points.length > MAX_FRAGMENT_COUNT) return false;
  return points.every(isFragment) && !node.children.every(isPlainPoint);
}

function isAboutCourse(back: string): boolean {
  const terms = back.match(COURSE_TERM) ?? [];
  return new Set(terms.map((term) => term.toLowerCase())).size >= MIN_COURSE_TERM_COUNT;
}

function isListing({ kind, text }: Line): boolean {
  return kind === 'code' && text.length > MAX_WRITTEN_BACK_LENGTH;
}

/** Returns whether `part` of a heading's back is a whole program, or about running the course. */
export function isNonStudyPart({ back, lines }: BackPart): boolean {
  return lines.some(isListing) || isAboutCourse(back);
}
