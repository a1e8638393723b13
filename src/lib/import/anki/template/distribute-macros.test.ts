import { distributeMacros } from './distribute-macros';

const PREAMBLE = '\\( \\newcommand{\\R}{\\mathbb{R}} \\def\\Rn#1{\\R^#1} \\)\nName it.';

test('removes a formula that only defines macros', () => {
  expect(distributeMacros({ front: PREAMBLE, back: '' }).front).toBe('Name it.');
});

test('defines a macro in the formula that uses it', () => {
  const { back } = distributeMacros({ front: PREAMBLE, back: '\\[\\R\\] or \\(\\Re\\)' });

  expect(back).toBe('\\[\\newcommand{\\R}{\\mathbb{R}}\\R\\] or \\(\\Re\\)');
});

test('also defines the macros that a macro uses', () => {
  const { back } = distributeMacros({ front: PREAMBLE, back: '\\(\\Rn3\\)' });

  expect(back).toBe('\\(\\newcommand{\\R}{\\mathbb{R}}\\def\\Rn#1{\\R^#1}\\Rn3\\)');
});
