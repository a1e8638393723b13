import type { Label, Line } from './line';
import { matchLeadingSeparator } from './split-pair';
import {
  countOccurrences,
  countWords,
  isInstruction,
  startsInLowerCase,
  startsWithInterrogative,
} from './text-patterns';

const MAX_INLINE_QUESTION_LENGTH = 160;

/** What follows the number of "Q2)", "Q2 (easy).", "Q2 Which" and "Q2 Answer", but not of "Q2 (median): 5". */
const QUESTION_NUMBER_END = String.raw`(?: [([][^()[\]]{1,30}[)\]](?:\.|:(?=$|.*\?)|(?! ?[-–—=:]| is ))| ?(?:[:：.)]|[-–—·] |$)|(?= (?:wh[aeioy]|how |answer)))`;
/** "Q:", "Question 2)", "Q. 4." or "Question 3" alone, capturing the number. */
const QUESTION_LABEL = new RegExp(
  String.raw`^q(?:uestion|ues)?(?:\.? ?#?(\d{1,4})${QUESTION_NUMBER_END}| ?(?:[:：](?!:)|[.)](?![a-z]\.)))\s*`,
  'i',
);
/** "T1A01 (C) [97.1]" above a question of an amateur radio exam, capturing its key. */
const POOL_LABEL = /^[TGE]\d[A-Z]\d\d ?\(([A-D])\)(?: ?\[.*\])?$/;
/** "Front: " */
const FRONT_LABEL = /^(?:front|term): +/i;
/** "A2:", "A.", "Back:" */
const SHORT_ANSWER_LABEL = /^(?:a ?\d* ?(?:[:：]|[.)](?= |$))|(?:back|definition):)\s*/i;
/** "Ans.", "Correct answer:", "Answer - ", "The correct answer is ", or "Show answer (hidden)" alone. */
const ANSWER_WORD_LABEL =
  /^(?:(?:the )?correct answer is:? |(?:(?:(?:click|tap) (?:here )?(?:to|for) )?(?:(?:show|reveal|see|view) )?(?:the )?(?:(?:correct|model|sample|suggested) )?ans(?:wers?)?(?: (?:and|with|&|\+) (?:explanation|rationale))?(?: \([a-z -]{1,40}\)(?=:|$)(?<!\([a-h]\))|\(s\))?|correct(?: option| choice)?(?=:)) ?\d* ?(?:[:：]-?|[-–—=.)](?= |$|[a-h]$)|$))\s*/i;
/** The label of "Answer B", "The answer is (B)" or "Option: B", which needs the letter after it. */
const LETTER_ANSWER_LABEL =
  /^(?:(?:The a|A)nswer is:?|(?:Correct )?Ans(?:wer)?|Correct Option|Option:) (?=(?:\(?[A-H]|\([a-h])(?:$|[.),]| [-–—(]))/;
/** The emoji or arrow of "✅ Answer: B" and "-> Answer: B". */
const LEADING_ICON = /^(?:[\u2190-\u2BFF\u{1F300}-\u{1FAFF}]\uFE0F?|[-=]{1,2}>) */u;
/** The first letters of the labels above, or the first code unit of an icon. */
const LABEL_HINT =
  /^(?:q|a(?:ns|\b|\d)|[tge]\d|front|term|back|defin|correct|the [ca]|option|[-=\u2190-\u2BFF\uD83C-\uD83E]|show|click|tap |reveal|see |view|model a|sample a|suggested)/i;
/** A question mark that ends the line or precedes an answer. "?q=1" and "a ? b : c" do not match. */
const QUESTION_MARK = /[?؟](?=$|::|: | (?![^?]{1,40} : ))|？(?![」』”）])/g;
/** The end of `Who said "Et tu?"`. */
const QUOTED_QUESTION_MARK = /\?["”'’](?=$| \P{Ll})/u;
/** "(2 marks)", "(Choose two)", "(Hint: it flies.)", "Select all that apply.", "Explain." */
const QUESTION_SUFFIX =
  /^(?:[([]\d+ ?(?:marks?|points?|pts?)[)\]]|[([]?(?:choose|select|pick) (?:all|one|two|three|\d)\b.*|explain\.?|\((?:hint|use|you may|assume|round|show|ignore)\b.*\))$/i;
/** The " (False)" or " (T)" after a sentence, capturing the value. */
const TRAILING_TRUTH_VALUE = / \((?<=\. \()(True|False|TRUE|FALSE|T|F)\)$/;

export function hasAnswerWordLabel({ label }: Line): boolean {
  return label?.kind === 'answer' && !label.isShort;
}

export function matchPoolKey(text: string): string | undefined {
  return POOL_LABEL.exec(text)?.[1];
}

function matchWordLabel(text: string): Label | null {
  const question = QUESTION_LABEL.exec(text);
  if (question) {
    const number = question[1] ? Number(question[1]) : null;
    return { kind: 'question', text: question[0], number, isShort: false };
  }
  const answer = ANSWER_WORD_LABEL.exec(text) ?? LETTER_ANSWER_LABEL.exec(text);
  return answer && { kind: 'answer', text: answer[0], number: null, isShort: false };
}

function matchIconLabel(text: string): Label | null {
  const icon = LEADING_ICON.exec(text)?.[0];
  const label = icon ? matchWordLabel(text.slice(icon.length)) : null;
  return label && { ...label, text: icon + label.text };
}

export function matchLabel(text: string): Label | null {
  if (!LABEL_HINT.test(text)) return null;
  const answer = SHORT_ANSWER_LABEL.exec(text);
  if (answer) return { kind: 'answer', text: answer[0], number: null, isShort: true };
  const label = matchWordLabel(text) ?? matchIconLabel(text);
  if (label) return label;
  if (matchPoolKey(text)) return { kind: 'question', text, number: null, isShort: false };
  const front = FRONT_LABEL.exec(text);
  return front && { kind: 'front', text: front[0], number: null, isShort: false };
}

export function removeAnswerLabel(text: string): string {
  const label = matchLabel(text);
  return label?.kind === 'answer' && !label.isShort ? text.slice(label.text.length) : text;
}

/** Returns the offset after the first question mark before a separator, else the last, else 0. */
function findQuestionEnd({ mask, pair }: Line): number {
  if (mask.indexOf('?') === mask.length - 1) return mask.length;
  let end = 0;
  QUESTION_MARK.lastIndex = 0;
  while (QUESTION_MARK.test(mask)) {
    end = QUESTION_MARK.lastIndex;
    if (matchLeadingSeparator(mask.slice(end, end + 3)) !== null) break;
  }
  if (end > 0 || pair || !startsWithInterrogative(mask)) return end;
  const quotedMark = QUOTED_QUESTION_MARK.exec(mask);
  return quotedMark ? quotedMark.index + quotedMark[0].length : 0;
}

function hasOpenQuotation(text: string): boolean {
  return countOccurrences(text, '"') % 2 === 1 || text.lastIndexOf('“') > text.lastIndexOf('”');
}

/** Sets `line.isQuestion`, or `line.pair` if an answer follows the question on the same line. */
export function classifyQuestion(line: Line): void {
  const end = findQuestionEnd(line);
  if (end === 0) return;
  const remainder = line.text.slice(end).trim();
  if (remainder === '' || QUESTION_SUFFIX.test(remainder) || isInstruction(remainder)) {
    line.isQuestion = true;
    return;
  }

  const front = line.text.slice(0, end);
  const isInsideQuotation = hasOpenQuotation(front) && !hasOpenQuotation(line.text);
  if (isInsideQuotation) return;
  const separatedAnswer = matchLeadingSeparator(remainder);
  const isExplicit = separatedAnswer !== null || startsWithInterrogative(front);
  const isInsideDefinition = line.pair !== null && line.pair.front.length < end;
  if (isInsideDefinition && !isExplicit && !line.label) return;
  const answer = separatedAnswer ?? remainder;
  const label = matchLabel(answer);
  const isFragment = startsInLowerCase(front) || countWords(front) === 1;
  line.pair = {
    front,
    back: label?.kind === 'answer' ? answer.slice(label.text.length) : answer,
    separator: 'questionMark',
    isAmbiguous:
      end > MAX_INLINE_QUESTION_LENGTH || (!isExplicit && isFragment && front.endsWith('?')),
  };
}

/** Sets `line.pair` if `line` is a statement with its key: "Emus fly. (False)". */
export function classifyTruthStatement(line: Line): void {
  const key = TRAILING_TRUTH_VALUE.exec(line.mask);
  if (!key?.[1] || line.kind === 'lettered') return;
  const front = line.text.slice(0, key.index);
  line.pair = { front, back: key[1], separator: 'questionMark', isAmbiguous: false };
}
