import { formatScriptText } from './format-script-text';

test.each([
  ['2+', 'superscript', '²⁺'],
  ['−19', 'superscript', '⁻¹⁹'],
  ['th', 'superscript', 'ᵗʰ'],
  ['®', 'superscript', '®'],
  ['12', 'subscript', '₁₂'],
  ['max', 'subscript', 'ₘₐₓ'],
])('writes "%s" as a Unicode %s', (text, position, expected) => {
  expect(formatScriptText(text, position)).toBe(expected);
});

test.each([
  ['1/2', 'subscript', '\\(_{1/2}\\)'],
  ['CO2', 'subscript', '\\(_{\\text{CO}2}\\)'],
  ['0.5', 'superscript', '\\(^{0.5}\\)'],
])('writes "%s", which has no Unicode %s, as a formula', (text, position, expected) => {
  expect(formatScriptText(text, position)).toBe(expected);
});

test('escapes the special characters of TeX', () => {
  expect(formatScriptText('50%', 'subscript')).toBe('\\(_{50\\%}\\)');
});

test('keeps surrounding spaces outside the formula', () => {
  expect(formatScriptText('A ', 'subscript')).toBe('\\(_{\\text{A}}\\) ');
});
