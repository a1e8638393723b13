const FORMULA_DELIMITERS: Record<string, string> = {
  '[$]': '\\(',
  '[/$]': '\\)',
  '[$$]': '\\[',
  '[/$$]': '\\]',
};
const FORMULA_TAG = /\[\/?\$\$?\]/g;
const DOCUMENT_TAG = /\[\/?latex\]/i;

const MATH_ENVIRONMENT = String.raw`\{(?:align|alignat|displaymath|eqnarray|equation|gather|multline)\*?\}`;
const MATH_PATTERNS = [
  String.raw`\$\$.{1,4000}?\$\$`,
  String.raw`(?<!\\)\$[^$]+\$`,
  String.raw`(?<!\\)\\\(.{1,4000}?\\\)`,
  String.raw`(?<!\\)\\\[.{1,4000}?\\\]`,
  String.raw`\\begin${MATH_ENVIRONMENT}.{1,4000}?\\end${MATH_ENVIRONMENT}`,
];
const MATH = new RegExp(`(${MATH_PATTERNS.join('|')})`, 's');

const TEXT_REPLACEMENTS: [pattern: RegExp, replacement: string][] = [
  [/\\(?:text(?:bf|it|rm|sc|sf|tt)?|emph|underline|(?:sub)*section\*?)\{([^{}]*)\}/g, '$1'],
  [/\s?\\item\b\s*/g, '\n• '],
  [/\s?\\(?:begin|end)\{(?:center|description|enumerate|flushleft|itemize|verbatim)\}/g, '\n'],
  [/ ?(?:\\\\|\\newline\b|\\par\b)\s?/g, '\n'],
  [/\\(?:noindent|centering|(?:small|med|big)skip)\b ?|\\[hv]space\*?\{[^{}]*\}/g, ''],
  [/\\l?dots\b/g, '…'],
  [/\\([$%&#_ ])/g, '$1'],
];

function convertMath(math: string): string {
  if (math.startsWith('$$')) return `\\[${math.slice(2, -2)}\\]`;
  if (math.startsWith('$')) return `\\(${math.slice(1, -1)}\\)`;
  if (!math.startsWith('\\begin')) return math;
  return `\\[${math.replace(/\\(?:begin|end)\{displaymath\}/g, '')}\\]`;
}

function convertTextCommands(source: string): string {
  return TEXT_REPLACEMENTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    source,
  );
}

function convertDocument(source: string): string {
  return source
    .split(MATH)
    .map((part, index) => (index % 2 === 0 ? convertTextCommands(part) : convertMath(part)))
    .join('')
    .replace(/\n{3,}/g, '\n\n');
}

/** Converts Anki's `[$]`, `[$$]` and `[latex]` tags to text with our formula marks. */
export function convertLatexTags(text: string): string {
  if (!text.includes('[/')) return text;
  return text
    .replace(FORMULA_TAG, (tag) => FORMULA_DELIMITERS[tag] ?? tag)
    .split(DOCUMENT_TAG)
    .map((part, index) => (index % 2 === 0 ? part : convertDocument(part)))
    .join('')
    .trim();
}
