import { findFormulas, type FormulaRange } from '@/lib/cards/text-runs';

import type { TextRange } from './cloze-words';

/** The text of a field and its selection. */
export type FieldState = { text: string; selection: TextRange };

/** TeX in which "|" marks where the selected text and the cursor go. */
export const FORMULA_KEYS = [
  { name: 'fraction', symbol: 'a/b', template: '\\frac{|}{}' },
  { name: 'power', symbol: 'x²', template: '^{|}' },
  { name: 'subscript', symbol: 'x₂', template: '_{|}' },
  { name: 'root', symbol: '√', template: '\\sqrt{|}' },
  { name: 'chemistry', symbol: 'H₂O', template: '\\ce{|}' },
  { name: 'arrow', symbol: '→', template: ' \\to |' },
  { name: 'times', symbol: '×', template: '\\times |' },
  { name: 'plusMinus', symbol: '±', template: '\\pm |' },
  { name: 'atMost', symbol: '≤', template: '\\le |' },
  { name: 'atLeast', symbol: '≥', template: '\\ge |' },
  { name: 'approximately', symbol: '≈', template: '\\approx |' },
  { name: 'pi', symbol: 'π', template: '\\pi |' },
  { name: 'theta', symbol: 'θ', template: '\\theta |' },
  { name: 'delta', symbol: 'Δ', template: '\\Delta |' },
  { name: 'sum', symbol: '∑', template: '\\sum_{|}^{}' },
  { name: 'integral', symbol: '∫', template: '\\int_{|}^{}' },
  { name: 'infinity', symbol: '∞', template: '\\infty |' },
] as const;

export function findFormulaAtCursor({ text, selection }: FieldState): FormulaRange | undefined {
  return findFormulas(text).find(
    ({ start, end }) => selection.start >= start + 2 && selection.end <= end - 2,
  );
}

function setCursorIndex(text: string, index: number): FieldState {
  return { text, selection: { start: index, end: index } };
}

/** Inserts `template`, with the selected text and then the cursor at its "|". */
export function insertTemplate({ text, selection }: FieldState, template: string): FieldState {
  const [prefix, suffix] = template.split('|');
  const { start, end } = selection;
  const textBeforeCursor = `${text.slice(0, start)}${prefix}${text.slice(start, end)}`;
  return setCursorIndex(`${textBeforeCursor}${suffix}${text.slice(end)}`, textBeforeCursor.length);
}

export function startFormula(field: FieldState): FieldState {
  return insertTemplate(field, '\\(|\\)');
}

/** Moves the cursor to the next argument, else past the current group, else out of the formula. */
export function advanceCursor(field: FieldState): FieldState {
  const formula = findFormulaAtCursor(field);
  if (!formula) return field;
  const { text, selection } = field;
  const braceIndex = text.indexOf('}', selection.end);
  if (braceIndex === -1 || braceIndex >= formula.end) return setCursorIndex(text, formula.end);
  return setCursorIndex(text, braceIndex + (text[braceIndex + 1] === '{' ? 2 : 1));
}
