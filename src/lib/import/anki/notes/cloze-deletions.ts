/** Unlike ours, a deletion in Anki may contain others and have several numbers: "{{c1,2::…}}". */
export type ClozeDeletion = { numbers: number[]; answer: string; hint: string; isNested: boolean };

const CLOZE_TOKEN = /(\{\{c\d+(?:,\d+)*::|::|\}\})/;
const OPENING_TOKEN = /^\{\{c([\d,]+)::$/;

/** Replaces each deletion of `html`, innermost first. One that is never closed loses its mark. */
export function replaceClozeDeletions(
  html: string,
  formatDeletion: (deletion: ClozeDeletion) => string,
): string {
  if (!html.includes('{{c')) return html;
  const openDeletions: { numbers: number[]; answer: string; hint: string | null }[] = [];
  let output = '';

  function appendText(text: string): void {
    const deletion = openDeletions.at(-1);
    if (!deletion) output += text;
    else if (deletion.hint === null) deletion.answer += text;
    else deletion.hint += text;
  }

  for (const token of html.split(CLOZE_TOKEN)) {
    const deletion = openDeletions.at(-1);
    const numberList = OPENING_TOKEN.exec(token)?.[1];
    if (numberList) {
      openDeletions.push({ numbers: numberList.split(',').map(Number), answer: '', hint: null });
    } else if (token === '::' && deletion?.hint === null) {
      deletion.hint = '';
    } else if (token === '}}' && deletion) {
      openDeletions.pop();
      const isNested = openDeletions.length > 0;
      appendText(formatDeletion({ ...deletion, hint: deletion.hint ?? '', isNested }));
    } else {
      appendText(token);
    }
  }
  return output + openDeletions.map(({ answer }) => answer).join('');
}

export function listClozeDeletions(html: string): ClozeDeletion[] {
  const deletions: ClozeDeletion[] = [];
  replaceClozeDeletions(html, (deletion) => {
    deletions.push(deletion);
    return deletion.answer;
  });
  return deletions;
}
