import { isPlainPoint, type NodeRole } from './node-role';
import type { Scope } from './scope';
import type { Pair } from '../lines/line';
import { findVerbEnd, hasDependentStart, hasOpenEnd } from '../lines/sentence-patterns';
import {
  countOccurrences,
  countWords,
  endsInColon,
  endsSentence,
  isDigit,
  isInstruction,
  removeFinalColon,
  startsWithInterrogative,
} from '../lines/text-patterns';
import type { OutlineNode } from '../outline/outline-node';

const MIN_STATEMENT_WORD_COUNT = 4;
const MAX_PHRASE_WORD_COUNT = 8;
const MAX_LEAD_IN_WORD_COUNT = 16;
const MIN_GLOSSARY_ENTRY_COUNT = 3;
const MIN_GLOSSARY_SHARE = 0.8;

/** "Output", "Step 2", "The final answer is": a label for a part of the text around it. */
const BARE_LABEL =
  /^(?:the )?(?:(?:sample|expected|final|general|key|main) )?(?:(?:in|out)put|result|answer|task|caveat|idea|code|explanation|reason|comment|remark|observation|conclusion|simplify|given|notes?|step|case|option|part|diagram|figure|source code|yes|no|it|this|these|they)(?: is| are| \d+| [a-z])?$/i;
/** "Reminder", "In short": the opening of a remark. */
const REMARK_LABEL =
  /^(?:reminder|aside|spoiler|demo|(?:fun|cool) fact|for clarity|in (?:general|short|summary|practice|particular|fact))$/i;
/** "three kinds", "the following": the subject of the list below. */
const LIST_ANNOUNCEMENT =
  /\b(?:(?:two|three|four|five|six|seven|eight|[2-9]|several) (?:[a-z]+ )?[a-z]+s|types|kinds|ways|steps|reasons|following [a-z]+s)\b/i;
/** The " holds the " of "The nest holds the eggs". */
const VERB_BEFORE_ARTICLE = / (?!across|towards|versus|plus)[a-z]{3,}(?:s|ed) (?:the|an?) /;
/** The "we" of "Dividing by x, we get", or the "below" of "as in the code below". */
const NARRATION = /\b(?:we|us|our|you|this|above|below|here|for example)\b/;
/** The "+" of "a + b", which is one side of a calculation, or the comma of "At first, x". */
const CALCULATION_MARK = /[+*/^,=]| - |^(?:when|for) /i;
/** "If it rains": the condition of one step or case. */
const CONDITION_START = /^(?:if|else|unless) /i;
/** "Each worker has p", whose last word is the left side of an equation. */
const SYMBOL_AFTER_WORDS = /^(?:\S+ ){3,}(?:[a-z]|\w+\(\S*\))$/;
/** The start of the range "10 - 12" or "5th - 6th". */
const NUMBER_END = /\d(?:st|nd|rd|th|%)?$/;
/** "Why?", "Can you guess why?", "What does this mean?", "What went wrong here?" */
const RHETORICAL_QUESTION =
  /^(?:why|how|what)(?: not| so| else| now| next)?\?|^(?:can|did|do) you (?:guess|see|think|notice|spot|remember)|\b(?:this|these|those|here|above|below)\b|\bthat\?/i;

/** Returns whether `text` says something complete, so that it leaves nothing to be answered. */
function isStatement(text: string): boolean {
  const wordCount = countWords(text);
  if (wordCount < MIN_STATEMENT_WORD_COUNT) return false;
  const isSentence =
    wordCount > MAX_PHRASE_WORD_COUNT ||
    (endsSentence(text) && !text.endsWith('.)')) ||
    findVerbEnd(text) !== -1 ||
    VERB_BEFORE_ARTICLE.test(text);
  if (!isSentence || isInstruction(text) || startsWithInterrogative(text)) return false;
  return wordCount > MAX_LEAD_IN_WORD_COUNT || !(hasOpenEnd(text) || LIST_ANNOUNCEMENT.test(text));
}

export function namesNoSubject(text: string): boolean {
  const isLabel = BARE_LABEL.test(text) || REMARK_LABEL.test(text);
  return isLabel || text.endsWith(',') || hasDependentStart(text);
}

function isWeakParent({ line: { text }, children }: OutlineNode): boolean {
  if (!endsInColon(text)) return namesNoSubject(text) || isStatement(text);
  const leadIn = removeFinalColon(text);
  const introducesCode = children[0]?.line.kind === 'code';
  return (
    namesNoSubject(leadIn) ||
    countWords(leadIn) > (introducesCode ? MAX_PHRASE_WORD_COUNT : MAX_LEAD_IN_WORD_COUNT) ||
    (NARRATION.test(leadIn) && !LIST_ANNOUNCEMENT.test(leadIn))
  );
}

function hasOpenBracket(text: string): boolean {
  const isUnclosed = (opening: string, closing: string): boolean =>
    countOccurrences(text, opening) > countOccurrences(text, closing);
  return isUnclosed('(', ')') || isUnclosed('{', '}');
}

/** Returns whether the separator of `pair` is punctuation inside a sentence, a range or a calculation. */
function isWeakPair({ front, back, separator }: Pair): boolean {
  if (separator === 'questionMark') return isRhetoricalQuestion(front);
  if (namesNoSubject(front) || CONDITION_START.test(front)) return true;
  if (separator === 'equals' && (CALCULATION_MARK.test(front) || SYMBOL_AFTER_WORDS.test(front)))
    return true;
  if (separator === 'dash' && isDigit(back.charAt(0)) && NUMBER_END.test(front)) return true;
  return hasOpenBracket(front) || NARRATION.test(front) || isStatement(front);
}

function isEntry({ line, children }: OutlineNode): boolean {
  return line.pair !== null || (children.length === 1 && line.headingLevel === null);
}

/** A list in which most lines have one answer is written as cards, even "It is late - Es tarde". */
export function isInGlossary({ parent }: OutlineNode, scope: Scope): boolean {
  if (scope.isGlossary === null) {
    const siblings = parent?.children ?? [];
    const minEntryCount = Math.max(MIN_GLOSSARY_ENTRY_COUNT, siblings.length * MIN_GLOSSARY_SHARE);
    scope.isGlossary = siblings.filter(isEntry).length >= minEntryCount;
  }
  return scope.isGlossary;
}

/** "Benefits:" under a question labels a part of its answer, which the label alone does not give. */
export function isAnswerLabel({ line, children }: OutlineNode, { parentRole }: Scope): boolean {
  return parentRole === 'question' && endsInColon(line.text) && children.every(isPlainPoint);
}

export function isRhetoricalQuestion(text: string): boolean {
  if (RHETORICAL_QUESTION.test(text)) return true;
  return hasDependentStart(text) && !startsWithInterrogative(text);
}

/**
 * Returns whether `node` would give a front that asks for nothing without the notes around it. Such
 * a node is a point of its parent.
 */
export function hasWeakFront(node: OutlineNode, role: NodeRole, scope: Scope): boolean {
  const { line, children } = node;
  const isLeadIn = role === 'parent' && endsInColon(line.text);
  if ((!isLeadIn && isInGlossary(node, scope)) || line.label?.kind === 'question') return false;
  switch (role) {
    // A parent without a plain child is only a topic.
    case 'parent':
      return isWeakParent(node) && children.some(isPlainPoint);
    case 'pair':
      return line.pair !== null && isWeakPair(line.pair);
    case 'question':
      return isRhetoricalQuestion(line.text);
    default:
      return false;
  }
}
