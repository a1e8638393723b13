import type { LineRange } from '../types';

export type TextRange = { start: number; end: number };

/** Text without its inline markup. */
export type InlineText = {
  text: string;
  /** `text` with code, formulas and escapes overwritten by "x", so that no search matches them. */
  mask: string;
  /** The bold and highlighted phrases of `text`. */
  emphasisRanges: readonly TextRange[];
  /** File names in `MediaStorage`. */
  media: readonly string[];
  missingMediaCount: number;
};

export type Pair = {
  front: string;
  back: string;
  separator: 'dash' | 'colon' | 'equals' | 'tab' | 'questionMark' | 'bold' | 'verb' | 'block';
  /** Whether the line also reads as a sentence. It then splits only if it has no parent. */
  isAmbiguous: boolean;
};

/** "Q1.", "Front:" or "Answer:" at the start of a line. */
export type Label = {
  kind: 'question' | 'front' | 'answer';
  text: string;
  number: number | null;
  /** True for "A:", "A." and "Back:", which can also be an option or a term. */
  isShort: boolean;
};

export type Reference = {
  /** The reference as typed, without a translation: "1 John 4:8". */
  label: string;
  /** The part of `label` before the chapter number, with its trailing space: "1 John ". */
  bookPrefix: string;
  chapter: number;
  verse: number;
  text: string;
};

type LineKind =
  | 'text'
  | 'heading'
  | 'bullet'
  | 'checkbox'
  | 'numbered'
  | 'lettered'
  | 'tableRow'
  | 'code'
  | 'link'
  | 'rule'
  | 'blank'
  | 'end';

/** A classified line. A code block or a display formula is one `Line` of several input lines. */
export type Line = LineRange &
  InlineText & {
    kind: LineKind;
    /** In columns. */
    indent: number;
    /** The list marker as typed, which `text` excludes: "-", "1.", "b)", "[x]". */
    marker: string;
    /** The number of a list marker or a question label. */
    number: number | null;
    headingLevel: number | null;
    label: Label | null;
    pair: Pair | null;
    /** The cached result of `matchReference`. Undefined until its first call. */
    reference: Reference | null | undefined;
    /** Whether the line ends with a question. */
    isQuestion: boolean;
    isAfterBlank: boolean;
    isQuoted: boolean;
    /** Whether the next non-blank input line is only a picture that is not available. */
    isAboveMissingMedia: boolean;
  };

/** Markdown headings have the levels 1 to 6. */
export const HEADING_LEVELS = { title: 0, sectionLabel: 7, plain: 8, bold: 9, generic: 10 };

/** A smaller difference in indentation is a typing error. */
export const MIN_NESTING_INDENT = 2;

const EMPTY_LIST: readonly never[] = [];

export function createLine(kind: LineKind, text: string, startIndex: number): Line {
  return {
    kind,
    text,
    mask: text,
    startIndex,
    endIndex: startIndex + 1,
    emphasisRanges: EMPTY_LIST,
    media: EMPTY_LIST,
    missingMediaCount: 0,
    indent: 0,
    marker: '',
    number: null,
    headingLevel: null,
    label: null,
    pair: null,
    reference: undefined,
    isQuestion: false,
    isAfterBlank: false,
    isQuoted: false,
    isAboveMissingMedia: false,
  };
}

export const BLANK_LINE = createLine('blank', '', 0);
/** Stands before the first line and after the last. */
export const END_LINE = createLine('end', '', 0);

export function isListLine({ kind }: Line): boolean {
  return kind === 'bullet' || kind === 'numbered' || kind === 'lettered' || kind === 'checkbox';
}

/** Returns whether `line` ends every multi-line card above it. */
export function isBlockBoundary({ kind }: Line): boolean {
  return (
    kind === 'blank' ||
    kind === 'end' ||
    kind === 'heading' ||
    kind === 'rule' ||
    kind === 'tableRow'
  );
}

export function isNumberedOrLabelled({ number, label }: Line): boolean {
  return number !== null || label?.kind === 'question';
}

export function isDisplayFormula({ text }: Line): boolean {
  return text.startsWith('\\[');
}

export function isIndentedBelow(line: Line, upperLine: Line): boolean {
  return line.indent >= upperLine.indent + MIN_NESTING_INDENT;
}

export function isFullyEmphasized({ text, emphasisRanges: ranges }: InlineText): boolean {
  return ranges.length === 1 && ranges[0]?.start === 0 && ranges[0].end >= text.length - 1;
}

export function getTextWithMarker({ marker, text }: Line): string {
  return marker && text ? `${marker} ${text}` : marker || text;
}

export function getTextWithoutLabel({ label, text }: Line): string {
  return label ? text.slice(label.text.length) : text;
}

/** Returns whether `line` is only a label, such as "Answer:". */
export function isBareLabel(line: Line): boolean {
  return line.label !== null && getTextWithoutLabel(line) === '';
}

/** "A." can be the label of an answer as well as the letter of an option. */
export function hasAnswerMarker({ marker }: Line): boolean {
  return marker === 'A.';
}
