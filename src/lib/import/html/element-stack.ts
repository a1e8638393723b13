import { formatScriptText, type ScriptPosition } from './format-script-text';
import {
  getLineBreakCount,
  isInvisibleElement,
  isPreformattedElement,
  type HtmlAttributes,
} from './html-elements';
import {
  appendInlineText,
  appendLineBreak,
  appendVerbatimText,
  createTextBuffer,
  ensureLineBreaks,
  type TextBuffer,
} from './text-buffer';

/** An element whose end tag has not been read yet. The root has no `parent`. */
export type OpenElement = {
  parent: OpenElement | null;
  tagName: string;
  /** The parent's buffer, unless the element's text is formatted as a whole when it closes. */
  buffer: TextBuffer;
  isInvisible: boolean;
  isPreformatted: boolean;
  scriptPosition: ScriptPosition | null;
  /** The innermost list. `nextNumber` is `null` when it has bullets. */
  list: { nextNumber: number | null; depth: number };
  /** The closed cells of the innermost table row. */
  rowCells: string[] | null;
};

const BUFFERED_TAGS = new Set(['li', 'rt', 'td', 'th']);
const SCRIPT_POSITIONS = new Map<string, ScriptPosition>([
  ['sup', 'superscript'],
  ['sub', 'subscript'],
]);
const MAX_INDENTED_LIST_DEPTH = 20;
/** The start of a cloze deletion, or its end with any hint. */
const CLOZE_MARK = /(\{\{c\d+::|(?:::[^{}]*)?\}\})/;

export function createRootElement(): OpenElement {
  return {
    parent: null,
    tagName: '',
    buffer: createTextBuffer(),
    isInvisible: false,
    isPreformatted: false,
    scriptPosition: null,
    list: { nextNumber: null, depth: 0 },
    rowCells: null,
  };
}

export function openElement(
  parent: OpenElement,
  tagName: string,
  attributes: HtmlAttributes,
): OpenElement {
  const isInvisible = parent.isInvisible || isInvisibleElement(tagName, attributes);
  if (!isInvisible) ensureLineBreaks(parent.buffer, getLineBreakCount(tagName));

  const isList = tagName === 'ol' || tagName === 'ul';
  const nextNumber = tagName === 'ol' ? Number(attributes.start) || 1 : null;
  return {
    parent,
    tagName,
    buffer: BUFFERED_TAGS.has(tagName) ? createTextBuffer() : parent.buffer,
    isInvisible,
    isPreformatted: parent.isPreformatted || isPreformattedElement(tagName, attributes),
    scriptPosition: SCRIPT_POSITIONS.get(tagName) ?? parent.scriptPosition,
    list: isList ? { nextNumber, depth: parent.list.depth + 1 } : parent.list,
    rowCells: tagName === 'tr' ? [] : parent.rowCells,
  };
}

function formatAroundClozeMarks(text: string, position: ScriptPosition): string {
  return text
    .split(CLOZE_MARK)
    .map((part) => (CLOZE_MARK.test(part) ? part : formatScriptText(part, position)))
    .join('');
}

export function appendElementText(element: OpenElement, sourceText: string): void {
  const { buffer, scriptPosition } = element;
  const text = scriptPosition ? formatAroundClozeMarks(sourceText, scriptPosition) : sourceText;
  if (!element.isPreformatted) {
    appendInlineText(buffer, text);
    return;
  }
  text.split(/\r?\n/).forEach((line, index) => {
    if (index > 0) appendLineBreak(buffer);
    appendVerbatimText(buffer, line.replaceAll('\u00A0', ' '));
  });
}

function formatListItem({ buffer, list }: OpenElement): string {
  const marker = list.nextNumber === null ? '•' : `${list.nextNumber++}.`;
  const lineSeparator = list.depth <= MAX_INDENTED_LIST_DEPTH ? '\n  ' : '\n';
  return `${marker} ${buffer.text.replace(/\n+/g, lineSeparator)}`;
}

/** A row with a cell of several lines is page layout rather than data, so its cells are stacked. */
function formatTableRow(cells: string[]): string {
  const filledCells = cells.filter((cell) => cell !== '');
  const isLayoutRow = filledCells.length < 2 || cells.some((cell) => cell.includes('\n'));
  return isLayoutRow ? filledCells.join('\n') : cells.map((cell) => cell || '–').join(' | ');
}

/** Writes `element` to its parent, and returns the parent. */
export function closeElement(element: OpenElement): OpenElement {
  const { parent, tagName, buffer, rowCells } = element;
  if (parent === null || element.isInvisible) return parent ?? element;

  switch (tagName) {
    case 'br':
      appendLineBreak(parent.buffer);
      break;
    case 'li':
      if (buffer.text !== '') appendVerbatimText(parent.buffer, formatListItem(element));
      break;
    case 'rt':
      if (buffer.text !== '') appendVerbatimText(parent.buffer, `[${buffer.text}]`);
      break;
    case 'td':
    case 'th':
      if (rowCells) rowCells.push(buffer.text);
      else appendInlineText(parent.buffer, ` ${buffer.text} `);
      break;
    case 'tr':
      appendVerbatimText(parent.buffer, formatTableRow(rowCells ?? []));
      break;
  }
  ensureLineBreaks(parent.buffer, getLineBreakCount(tagName));
  return parent;
}
