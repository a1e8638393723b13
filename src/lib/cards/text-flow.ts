import { CJK_RANGES, getTextDirection, type TextDirection } from '@/lib/text/unicode-scripts';

import { isPlainRun, type StyledRun } from './styled-runs';

/** A line break, a run of spaces, one CJK character or one word: "\n", "  ", "食" or "cell,". */
const FLOW_TOKEN = new RegExp(`\\n|[ \\t]+|[${CJK_RANGES}]|[^\\n \\t${CJK_RANGES}]+`, 'gu');
/** Text before which a line can break without a space: "食", but not "ー" or a small "ょ". */
const CJK_WORD_START = new RegExp(`^(?![ーゃゅょっャュョッ々])[${CJK_RANGES}]`, 'u');

/** A longer pill wraps between its words. */
const MAX_UNBROKEN_PILL_LENGTH = 16;

const SPACE_RUN: StyledRun = { kind: 'plain', style: 'text', text: ' ' };

/** A pill that wraps has several fragments, of which only the outer ones are rounded. */
export type Fragment = StyledRun & { isPillStart: boolean; isPillEnd: boolean };

/** Fragments with no line break between them, such as a pill and the period after it. */
type Word = { fragments: Fragment[]; hasTrailingSpace: boolean };

export type Paragraph = { words: Word[]; indentLength: number; isRightToLeft: boolean };

export function isDisplayFormula(run: StyledRun | undefined): boolean {
  return run?.kind === 'formula' && run.isDisplay;
}

function isSpace({ text }: Fragment): boolean {
  return text.trim() === '';
}

function splitRun(run: StyledRun): StyledRun[] {
  const { kind, style, text } = run;
  const isShortPill =
    style !== 'text' && text.length <= MAX_UNBROKEN_PILL_LENGTH && text === text.trim();
  if (kind !== 'plain' || isShortPill) return [run];
  return (text.match(FLOW_TOKEN) ?? []).map((token) => ({ kind, style, text: token }));
}

function buildFragments(runs: StyledRun[]): Fragment[] {
  return runs.flatMap(splitRun).map((run, index, allRuns) => ({
    ...run,
    isPillStart: run.style !== 'text' && allRuns[index - 1]?.style !== run.style,
    isPillEnd: run.style !== 'text' && allRuns[index + 1]?.style !== run.style,
  }));
}

function splitAtLineBreaks(fragments: Fragment[]): Fragment[][] {
  const lines: Fragment[][] = [[]];
  for (const fragment of fragments) {
    if (fragment.text === '\n') lines.push([]);
    else lines.at(-1)?.push(fragment);
  }
  return lines;
}

/** Gives each display formula of `line` a line of its own. */
function isolateDisplayFormulas(line: Fragment[]): Fragment[][] {
  if (!line.some(isDisplayFormula)) return [line];
  const lines: Fragment[][] = [[]];
  for (const fragment of line) {
    const lastLine = lines.at(-1) ?? [];
    if (isDisplayFormula(fragment)) lines.push([fragment], []);
    else if (lastLine.length > 0 || !isSpace(fragment)) lastLine.push(fragment);
  }
  return lines.filter((fragments) => fragments.length > 0);
}

/** A line with only plain text needs no layout of its own, so it becomes one native text. */
function mergePlainLine(line: Fragment[]): Fragment[] {
  const [firstFragment] = line;
  if (!firstFragment || !line.every(isPlainRun)) return line;
  return [
    {
      ...firstFragment,
      text: line
        .map(({ text }) => text)
        .join('')
        .trimEnd(),
    },
  ];
}

/** Returns the direction of the first letter outside a formula, or `null` without one. */
function getDirection(fragments: Fragment[]): TextDirection | null {
  for (const { kind, text } of fragments) {
    const direction = kind === 'formula' ? null : getTextDirection(text);
    if (direction) return direction;
  }
  return null;
}

function buildParagraph(line: Fragment[]): Paragraph {
  const isRightToLeft = getDirection(line) === 'rtl';
  const isOpposite = (fragment: Fragment): boolean =>
    getDirection([fragment]) === (isRightToLeft ? 'ltr' : 'rtl');
  const paragraph: Paragraph = { words: [], indentLength: 0, isRightToLeft };

  for (const fragment of line) {
    const word = paragraph.words.at(-1);
    const previous = word?.fragments.at(-1);
    if (isSpace(fragment)) {
      if (word) word.hasTrailingSpace = true;
      else paragraph.indentLength = fragment.text.length;
    } else if (
      word &&
      previous?.style === fragment.style &&
      [fragment, previous].every(isOpposite)
    ) {
      // A phrase in the opposite direction stays one text, in which the platform orders the words.
      previous.text += (word.hasTrailingSpace ? ' ' : '') + fragment.text;
      previous.isPillEnd = fragment.isPillEnd;
      word.hasTrailingSpace = false;
    } else if (word && !word.hasTrailingSpace && !CJK_WORD_START.test(fragment.text)) {
      word.fragments.push(fragment);
    } else {
      paragraph.words.push({ fragments: [fragment], hasTrailingSpace: false });
    }
  }
  return paragraph;
}

/** Groups `runs` into the paragraphs and words of a wrapping layout. */
export function buildParagraphs(runs: StyledRun[]): Paragraph[] {
  return splitAtLineBreaks(buildFragments(runs))
    .flatMap(isolateDisplayFormulas)
    .map(mergePlainLine)
    .map(buildParagraph);
}

/** Prepares `runs` for a list row: one paragraph of about `maxLength` characters, without readings. */
export function condenseRuns(runs: StyledRun[], maxLength: number): StyledRun[] {
  const condensedRuns: StyledRun[] = [];
  let remainingLength = maxLength;
  for (const run of runs) {
    if (remainingLength <= 0) break;
    if (run.kind === 'formula') {
      // A display formula needs no spaces in its source, and would form one word with its neighbours.
      if (run.isDisplay && condensedRuns.length > 0) condensedRuns.push(SPACE_RUN);
      condensedRuns.push({ ...run, isDisplay: false });
      if (run.isDisplay) condensedRuns.push(SPACE_RUN);
      // TeX source is several times as long as its drawing.
      remainingLength -= Math.ceil(run.text.length / 4);
    } else {
      const text = run.text.replace(/\s+/g, ' ').slice(0, remainingLength);
      condensedRuns.push({ kind: 'plain', style: run.style, text });
      remainingLength -= text.length;
    }
  }
  return condensedRuns;
}
