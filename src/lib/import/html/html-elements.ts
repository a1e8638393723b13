export type HtmlAttributes = Record<string, string | undefined>;

const INVISIBLE_TAGS = new Set(
  'audio button head iframe noscript object rp script select style svg template textarea title video'.split(
    ' ',
  ),
);
const BLOCK_TAGS = new Set(
  `address article aside blockquote caption center dd details div dl dt figcaption figure footer
  h1 h2 h3 h4 h5 h6 header li main nav ol pre section summary table tr ul`.split(/\s+/),
);
const PARAGRAPH_TAGS = new Set(['hr', 'p']);
const HIDDEN_STYLE = /display\s*:\s*none|visibility\s*:\s*hidden/i;
const PREFORMATTED_STYLE = /white-space\s*:\s*pre\s*(?:;|$)/i;

export function isInvisibleElement(tagName: string, { hidden, style }: HtmlAttributes): boolean {
  return (
    INVISIBLE_TAGS.has(tagName) ||
    hidden !== undefined ||
    (style !== undefined && HIDDEN_STYLE.test(style))
  );
}

export function isPreformattedElement(tagName: string, { style }: HtmlAttributes): boolean {
  return tagName === 'pre' || (style !== undefined && PREFORMATTED_STYLE.test(style));
}

/** Returns the number of line breaks that separate an element from the text around it. */
export function getLineBreakCount(tagName: string): number {
  if (PARAGRAPH_TAGS.has(tagName)) return 2;
  return BLOCK_TAGS.has(tagName) ? 1 : 0;
}
