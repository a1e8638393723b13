import { inlineFormulas } from './inline-formulas';

test('gives display and inline formulas the same form', () => {
  expect(inlineFormulas(String.raw`Use \[a\] or \(b\).`)).toBe(
    String.raw`Use \(\displaystyle a\) or \(\displaystyle b\).`,
  );
});
