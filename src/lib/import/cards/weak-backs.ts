import type { Draft } from './card-draft';
import { isPlainPoint } from './node-role';
import { hasGap } from './picture-remarks';
import { MAX_WRITTEN_BACK_LENGTH, type BackPart } from './split-back';
import { isDateHeading } from '../lines/heading-patterns';
import type { Line } from '../lines/line';
import { findVerbEnd } from '../lines/sentence-patterns';
import { countWords, endsSentence, isBracketedRemark, isSameName } from '../lines/text-patterns';
import type { OutlineNode } from '../outline/outline-node';

const MAX_FRAGMENT_WORD_COUNT = 5;
const MAX_FILLER_LINE_COUNT = 2;
const MAX_FILLER_LENGTH = 160;
const MIN_COURSE_TERM_COUNT = 2;
/** Longer code that continues a back has nothing to prompt it. */
const MAX_LATER_CODE_LENGTH = 150;

/** "midterm", "due date": words about running a course. */
const COURSE_TERM =
  /\b(?:midterm|(?:the|final|this) exam|quiz|homework|coursework|(?:the|this|your) assignment|syllabus|due (?:date|on|by)|(?:closed|open)[ -]book|office hours|lab report|(?:lecture|course) (?:notes|slides)|(?:next|last|every) week|full marks|plagiarism|submit your|will be (?:graded|marked|tested))/gi;
/** "In this section", "Last time", "see the slides": words about the notes themselves. */
const SELF_REFERENCE =
  /\b(?:(?:this|next|last|previous|following) (?:section|chapter|lecture|lesson|course|video)|last time|(?:the|lecture) slides|these notes|we(?:['’]ll| will| are going to)? (?:now |already |also |first )?(?:look|discuss|cover|learn|talk|explore|went|saw|know about)\w*|quiz|the exam|homework)\b/i;
/** "There are several ways to fly.", "Here are some rules" */
const VAGUE_ANNOUNCEMENT =
  /^(?:there|here|below) are (?:also )?(?:several|many|some|various|multiple|different|a (?:few|number|couple|lot|variety)|lots|\d|two|three|four|five)\b[^:,(]*$/i;
/** "Let's take a look at how owls fly." */
const TRANSITION_SENTENCE =
  /^let(?:['’]?s| us) (?:now |first )?(?:take a|have a|look|see|highlight|discuss|explore|examine|review|talk|go (?:over|through))\b[^:]*$/i;
/** "TODO", "E.g.", "and more!", or a line without a letter or a digit: "…". */
const PLACEHOLDER = /^(?:todo|tb[acd]|n\/a|e\.?g\.?|etc\.?|and more|[ -/:-@[-`{-~…]+)[.!]?$/i;
/** A formula or an equation, which is a full answer however short: "\(x\)", "v = d/t". */
const NOTATION = /[\\=]/;
/** "Ann Lee, 3 May". A script without spaces has no word count. */
const SPACED_SCRIPT = /^[ -\u052F\u2010-\u2027]*$/;

/** Returns whether `line` can be a byline, a date or the label of a missing picture. */
function isFragment({ kind, text, pair }: Line): boolean {
  if (kind !== 'text' || countWords(text) > MAX_FRAGMENT_WORD_COUNT) return false;
  if (pair || endsSentence(text) || findVerbEnd(text) !== -1) return false;
  return SPACED_SCRIPT.test(text) && !NOTATION.test(text);
}

/** Returns whether `line` teaches nothing about `heading`, which it stands under. */
function isFiller(line: Line, heading: OutlineNode): boolean {
  const { kind, text, media, isQuestion } = line;
  if (kind === 'code' || media.length > 0 || text.length > MAX_FILLER_LENGTH) return false;
  if (PLACEHOLDER.test(text) || isSameName(text, heading.line.text)) return true;
  if (heading.line.isQuestion) return false;
  if (TRANSITION_SENTENCE.test(text)) return true;
  if (isQuestion || isBracketedRemark(text) || SELF_REFERENCE.test(text) || isDateHeading(text))
    return true;
  const hasOtherContent =
    heading.line.isAboveMissingMedia ||
    line.isAboveMissingMedia ||
    !heading.children.every(isPlainPoint);
  return hasOtherContent && (isFragment(line) || VAGUE_ANNOUNCEMENT.test(text));
}

/** Returns whether all that is left for the back of a heading is a line or two of filler. */
export function hasOnlyFiller({ node, role, points }: Draft): boolean {
  if (role !== 'parent' || points.length > MAX_FILLER_LINE_COUNT) return false;
  return points.every((line) => isFiller(line, node));
}

function isAboutCourse(back: string): boolean {
  const terms = back.match(COURSE_TERM) ?? [];
  return new Set(terms.map((term) => term.toLowerCase())).size >= MIN_COURSE_TERM_COUNT;
}

function isListing({ kind, text }: Line, isFirstOfLaterPart: boolean): boolean {
  const maxLength = isFirstOfLaterPart ? MAX_LATER_CODE_LENGTH : MAX_WRITTEN_BACK_LENGTH;
  return kind === 'code' && text.length > maxLength;
}

/** Returns whether part `partIndex` of a heading's back is a program, or about running the course. */
export function isNonStudyPart({ back, lines }: BackPart, partIndex: number): boolean {
  return (
    lines.some((line, index) => isListing(line, partIndex > 0 && index === 0)) ||
    isAboutCourse(back)
  );
}

/** Returns whether the front or most of the back of `draft` has lost words to missing pictures. */
export function hasTooManyGaps({ node, points }: Draft): boolean {
  if (node.line.headingLevel === null && hasGap(node.line)) return true;
  return points.some(hasGap) && points.filter(hasGap).length >= points.length / 2;
}
