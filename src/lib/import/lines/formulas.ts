/** "$$x^2$$" */
const DISPLAY_FORMULA = /\$\$[^$]+\$\$/;
/** "$x^2$" or "$ \pi r $", but not "$5 and $12" or "$a+$b". */
const INLINE_FORMULA =
  /\$(?! )(?:[^$\\]|\\.)+(?<! )(?:\$(?!\w)|(?<![-+*/=,.(:])\$(?!\d))|\$ [^$\\^]*[\\^][^$]*\$(?!\d)/;

export const DOLLAR_FORMULA = new RegExp(`${DISPLAY_FORMULA.source}|${INLINE_FORMULA.source}`, 'g');

/** Replaces the dollar signs of a `DOLLAR_FORMULA` match with the delimiters that cards use. */
export function convertDollarFormula(source: string): string {
  return source.startsWith('$$')
    ? `\\[${source.slice(2, -2).trim()}\\]`
    : `\\(${source.slice(1, -1).trim()}\\)`;
}
