import formulaWords from '@/content/formula-words.json';

import { splitTextRuns } from './text-runs';

/** In order: "^2", "^\circ", "->", "\sum_", the "i" of "x_i", a command, a number, a word or a sign. */
const TEX_TOKEN =
  /\^[23](?![\d+-])|\^\{[23]\}|\^\\circ|<=>|->|\\(?:int|sum|prod|lim)_|(?<=[_^])[\p{L}\d]|\\(?:begin|end|color|textcolor)\{[^{}]*\}|\\[a-z]+|\\.|\d+(?:\.\d+)?|\p{L}+|\S/giu;

/** A token that only affects layout: "\,", "\\" or "\begin{cases}". */
const LAYOUT_TOKEN = /^\\(?:[^a-z]|[a-z]+\{)/i;

/** Each "#" of a phrase stands for one argument of its token. */
const phrases = new Map<string, string>(Object.entries(formulaWords));

/** Consumes one token of `tokens`, with its arguments, or one group. */
function describeTerm(tokens: string[]): string {
  const token = tokens.shift() ?? '';
  if (token === '{') return describeGroup(tokens);
  const phrase = phrases.get(token);
  if (phrase === undefined) return LAYOUT_TOKEN.test(token) ? '' : token.replace('\\', '');

  const words = phrase.replace(/#/g, () => describeTerm(tokens));
  // After the lower limit of an operator such as "\sum_", a superscript is the upper limit.
  if (token !== '_' && token.endsWith('_') && tokens[0]?.startsWith('^')) {
    tokens.splice(0, 1, '\\to', ...tokens[0].slice(1));
  }
  return words;
}

/** Consumes `tokens` through the closing brace of the current group. */
function describeGroup(tokens: string[]): string {
  const words: string[] = [];
  while (tokens.length > 0 && tokens[0] !== '}') words.push(describeTerm(tokens));
  tokens.shift();
  return words.filter(Boolean).join(' ');
}

/** Returns "a over b" for "\frac{a}{b}". */
function describeFormula(tex: string): string {
  return describeGroup([...(tex.match(TEX_TOKEN) ?? [])]);
}

/** Returns `text` for speech and screen readers: formulas as words, and no furigana brackets. */
export function getSpokenText(text: string): string {
  return splitTextRuns(text)
    .map((run) => (run.kind === 'formula' ? describeFormula(run.tex) : run.text))
    .join('');
}
