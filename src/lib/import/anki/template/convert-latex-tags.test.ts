import { convertLatexTags } from './convert-latex-tags';

test.each([
  ['[$]x^2[/$] and [$$]y[/$$]', '\\(x^2\\) and \\[y\\]'],
  ['$5 for [latex]the $x$ axis[/latex] or $6', '$5 for the \\(x\\) axis or $6'],
  ['[latex]$$\\text{if $n$}$$[/latex]', '\\[\\text{if $n$}\\]'],
  ['[latex]\\begin{align*}a\\\\b\\end{align*}[/latex]', '\\[\\begin{align*}a\\\\b\\end{align*}\\]'],
  ['[latex]\\textbf{Mass}: 5\\% \\\\ of it[/latex]', 'Mass: 5%\nof it'],
  ['[latex]\\begin{itemize}\\item a \\item b\\end{itemize}[/latex]', '• a\n• b'],
])('converts %s', (text, expected) => {
  expect(convertLatexTags(text)).toBe(expected);
});
