/** "$$x^2$$", or "$$\text{if $x$ is odd}$$" with a formula inside its text. */
const DISPLAY_FORMULA = /\$\$(?:[^$]|\$(?<=\\text\{[^{}$]{0,80}\$)[^$]+\$)+\$\$/;
/** "$x^2$" or "$ \pi r $", but not "$5 and $12" or "$a+$b". */
const INLINE_FORMULA =
  /\$(?! )(?:[^$\\]|\\.)+(?<! )(?:\$(?!\w)|(?<![-+*/=,.(:])\$(?!\d))|\$ [^$\\^]*[\\^][^$]*\$(?!\d)/;

/** "$\pi r $", whose command shows that the space before its end is a typing error. */
const PADDED_FORMULA = /\$[^$\\]*\\[a-zA-Z][^$]* \$(?![\w({])/;

/** GitLab's "$`x^2`$", capturing the formula. */
const BACKTICK_FORMULA = /^\$`(.+)`\$$/;

export const DOLLAR_FORMULA = new RegExp(
  [DISPLAY_FORMULA, INLINE_FORMULA, PADDED_FORMULA].map(({ source }) => source).join('|'),
  'g',
);

/** Replaces the dollar signs of a `DOLLAR_FORMULA` match with the delimiters that cards use. */
export function convertDollarFormula(source: string): string {
  if (source.startsWith('$$')) return `\\[${source.slice(2, -2).trim()}\\]`;
  const formula = BACKTICK_FORMULA.exec(source)?.[1] ?? source.slice(1, -1);
  return `\\(${formula.trim()}\\)`;
}
