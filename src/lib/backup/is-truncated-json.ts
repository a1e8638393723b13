const OBJECT_PREFIX = /^\s*\{\s*("|$)/;

/** Returns whether `text` is blank, or opens a JSON object and ends before closing it. */
export function isTruncatedJson(text: string): boolean {
  if (!OBJECT_PREFIX.test(text)) return text.trim() === '';

  let openObjectCount = 0;
  let isInString = false;
  for (let index = 0; index < text.length; index++) {
    const character = text[index];
    if (character === '\\') index++;
    else if (character === '"') isInString = !isInString;
    else if (character === '{' && !isInString) openObjectCount++;
    else if (character === '}' && !isInString) openObjectCount--;
  }
  return openObjectCount > 0;
}
