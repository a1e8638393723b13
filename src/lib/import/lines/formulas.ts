/** "$$x^2$$", or "$$\text{if $x$ is odd}$$" with a formula inside its text. */
const DISPLAY_FORMULA = /\$\$(?:[^$]|\$(?<=\\text\{[^}]{0,80}\$)[^$]+\$)+\$\$/;
/** "$x^2$" or "$ \pi r $", but not "$5 and $12" or "$a+$b". */
const INLINE_FORMULA =
  /\$(?! )(?:[^$\\]|\\.)+(?<! )(?:\$(?!\w)|(?<![-+*/=,.(:])\$(?!\d))|\$ [^$\\^]*[\\^][^$]*\$(?!\d)/;

/** "$\pi r $", whose command shows that the space before its end is a typing error. */
const PADDED_FORMULA = /\$[^$\\]*\\[a-zA-Z][^$]* \$(?![\w({])/;

/** The "$O($" of "$O($height$)$", which is closed only to set the words after it as text. */
const INTERRUPTED_FORMULA = /\$[^$]{1,80}\(\$(?=[a-z ]{1,60}\$\))/;

/** GitLab's "$`x^2`$", capturing the formula. */
const BACKTICK_FORMULA = /^\$`(.+)`\$$/;

/** The "\Huge " that enlarges a formula in a desktop editor, and makes it too wide for a card. */
const LEADING_SIZE_COMMAND = /^\\(?:[hH]uge|[lL]arge|LARGE)(?![a-zA-Z]) *(?=\S)/;

export const DOLLAR_FORMULA = new RegExp(
  [DISPLAY_FORMULA, INLINE_FORMULA, PADDED_FORMULA, INTERRUPTED_FORMULA]
    .map(({ source }) => source)
    .join('|'),
  'g',
);

function trimFormula(tex: string): string {
  return tex.trim().replace(LEADING_SIZE_COMMAND, '');
}

/** Replaces the dollar signs of a `DOLLAR_FORMULA` match with the delimiters that cards use. */
export function convertDollarFormula(source: string): string {
  if (source.startsWith('$$')) return `\\[${trimFormula(source.slice(2, -2))}\\]`;
  const formula = BACKTICK_FORMULA.exec(source)?.[1] ?? source.slice(1, -1);
  return `\\(${trimFormula(formula)}\\)`;
}
