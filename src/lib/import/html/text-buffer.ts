/** Text under construction. Separators are deferred, so that none begins or ends the text. */
export type TextBuffer = { text: string; pendingLineBreakCount: number; pendingSpaces: string };

const MAX_LINE_BREAK_COUNT = 2;
const IRREGULAR_WHITESPACE = /[ \t\r\n\f\u00A0]{2,}|[\t\r\n\f\u00A0]/g;
/** Editors indent a line with no-break spaces, which may alternate with plain ones. */
const INDENTATION = /^\u00A0[ \u00A0]+/;

export function createTextBuffer(): TextBuffer {
  return { text: '', pendingLineBreakCount: 0, pendingSpaces: '' };
}

export function collapseHtmlWhitespace(text: string): string {
  return text.replace(IRREGULAR_WHITESPACE, ' ');
}

export function appendVerbatimText(buffer: TextBuffer, text: string): void {
  if (text === '') return;
  const separator = '\n'.repeat(buffer.pendingLineBreakCount) + buffer.pendingSpaces;
  buffer.text += buffer.text === '' ? text : separator + text;
  buffer.pendingLineBreakCount = 0;
  buffer.pendingSpaces = '';
}

/** Appends `text` with its whitespace collapsed, as a browser lays it out. */
export function appendInlineText(buffer: TextBuffer, text: string): void {
  const collapsedText = collapseHtmlWhitespace(text);
  if (buffer.pendingLineBreakCount > 0) {
    buffer.pendingSpaces += ' '.repeat(INDENTATION.exec(text)?.[0].length ?? 0);
  } else if (collapsedText.startsWith(' ')) {
    buffer.pendingSpaces = ' ';
  }

  const content = collapsedText.trim();
  if (content === '') return;
  appendVerbatimText(buffer, content);
  if (collapsedText.endsWith(' ')) buffer.pendingSpaces = ' ';
}

/** Puts at least `lineBreakCount` line breaks before the next text. */
export function ensureLineBreaks(buffer: TextBuffer, lineBreakCount: number): void {
  if (lineBreakCount === 0) return;
  buffer.pendingLineBreakCount = Math.max(buffer.pendingLineBreakCount, lineBreakCount);
  buffer.pendingSpaces = '';
}

export function appendLineBreak(buffer: TextBuffer): void {
  ensureLineBreaks(buffer, Math.min(buffer.pendingLineBreakCount + 1, MAX_LINE_BREAK_COUNT));
}
