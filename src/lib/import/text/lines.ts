/** Returns the index of the first non-blank line from `startIndex` on, or `lines.length`. */
export function skipBlankLines(lines: string[], startIndex: number): number {
  let index = startIndex;
  while (lines[index] === '') index++;
  return index;
}

/** Returns the index of the first line from `startIndex` on that is blank or matches `isEnd`. */
export function findBlockEnd(
  lines: string[],
  startIndex: number,
  isEnd?: (line: string, index: number) => boolean,
): number {
  for (let index = startIndex; ; index++) {
    const line = lines[index];
    if (!line || isEnd?.(line, index)) return index;
  }
}

/** Appends the non-blank `continuationLines` to `text`, which can be empty. */
export function joinLines(text: string, continuationLines: string[], separator: string): string {
  if (continuationLines.length === 0) return text;
  const continuation = continuationLines.filter((line) => line !== '').join(separator);
  return (text + separator + continuation).trim();
}
