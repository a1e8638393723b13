/** "\(a. B\)", inside which no sentence ends. */
const FORMULA = /\\[([](?:[^\\]|\\[^()[\]])*\\[)\]]/;
/** The ". " of "It ends. Then", but not of "e.g. Paris", "Dr. Lee" or "Roe v. Wade". */
const SENTENCE_END =
  /[.!?](?<!\b(?:[A-Za-z]|Dr|Mrs?|Ms|St|vs|[Ff]ig|No|eg|ie|ex)\.|(?:^|\n) {0,8}\d{1,3}\.)["”’)]?\s+(?![a-z\s])|[。！？]/;
/** The line break before "- item" or "2. item", or a blank line. */
const POINT_END = /\n\n|\n(?= {0,8}(?:[-*+•]|\d{1,3}[.)]) )/;
const BOUNDARY = new RegExp(
  [FORMULA, SENTENCE_END, POINT_END].map(({ source }) => source).join('|'),
  'g',
);

/** Splits `text` after each sentence and list item. The parts keep their trailing whitespace. */
export function splitSentences(text: string): string[] {
  const sentences: string[] = [];
  let start = 0;
  for (const match of text.matchAll(BOUNDARY)) {
    if (match[0].startsWith('\\')) continue;
    const end = match.index + match[0].length;
    sentences.push(text.slice(start, end));
    start = end;
  }
  if (start < text.length) sentences.push(text.slice(start));
  return sentences;
}
