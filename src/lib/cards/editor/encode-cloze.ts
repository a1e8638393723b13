import type { ClozeDeletion, ClozeText } from '@/lib/cards/cloze';

/** What would be read as part of a mark inside a hint: a brace, a leading ":" or "::". */
const HINT_MARK_CHARACTER = /^[:{}]+|[{}]|:(?=[{}]*:)/g;

function buildClosingMark(answer: string, hint: string): string {
  const safeHint = hint.trim().replace(HINT_MARK_CHARACTER, '');
  // The last "::" starts the hint, so an answer such as "std::map" needs an empty one.
  return safeHint !== '' || answer.includes('::') ? `::${safeHint}}}` : '}}';
}

/** Writes the marks that `decodeCloze` reads. */
export function encodeCloze({ text, deletions }: ClozeText): string {
  const openDeletions: ClozeDeletion[] = [];
  let source = '';
  let textIndex = 0;

  function appendMark(index: number, mark: string): void {
    source += text.slice(textIndex, index) + mark;
    textIndex = Math.max(textIndex, index);
  }

  function closeDeletions(index: number): void {
    let innermost = openDeletions.at(-1);
    while (innermost && innermost.end <= index) {
      const { start, end, hint } = innermost;
      appendMark(end, buildClosingMark(text.slice(start, end), hint));
      openDeletions.pop();
      innermost = openDeletions.at(-1);
    }
  }

  for (const deletion of deletions) {
    closeDeletions(deletion.start);
    appendMark(deletion.start, `{{c${deletion.clozeNumber}::`);
    openDeletions.push(deletion);
  }
  closeDeletions(text.length);
  return source + text.slice(textIndex);
}
