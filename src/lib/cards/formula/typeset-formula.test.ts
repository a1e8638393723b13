import { renderCard } from '@/lib/cards/render-card';
import { buildStyledRuns } from '@/lib/cards/styled-runs';

import { typesetFormula } from './typeset-formula';
import { buildCardContent } from '../../../../test/builders/card-builders';

function typesetInline(tex) {
  return typesetFormula({ tex, isDisplay: false });
}

function renderFormulaCard(tex) {
  return renderCard(
    buildCardContent({ kind: 'cloze', variant: 1, front: `\\(${tex}\\)`, back: '' }),
  );
}

test('measures a formula in em', () => {
  expect(typesetInline('x')).toMatchObject({ widthEm: 0.572, heightEm: 0.453, ascentEm: 0.442 });
});

test.each([
  '\\ce{2H2 + O2 -> 2H2O}',
  '\\begin{pmatrix}1&2\\\\3&4\\end{pmatrix}',
  'x \\in \\R \\tag{1}',
  'x^2 = 1 \\rArr x = \\plusmn 1',
  'y \\coloneqq \\argmax_x f(x)',
])('typesets %s', (tex) => {
  expect(typesetInline(tex).widthEm).toBeGreaterThan(2);
});

test.each([
  '\\frac{1}{',
  '\\unknown',
  '\\def\\a{\\a\\a}\\a',
  '\\rule{900em}{900em}',
  '\\href{a}{b}',
])('rejects %s', (tex) => {
  expect(typesetInline(tex)).toBeNull();
});

test.each([
  ['\\newcommand{\\first}{1}\\first', '\\first'],
  ['\\DeclareMathOperator{\\second}{s}\\second', '\\second'],
])('forgets the macro of %s', (definingTex, laterTex) => {
  typesetInline(definingTex);

  expect(typesetInline(laterTex)).toBeNull();
});

test('returns the cached result for a repeated formula', () => {
  expect(typesetInline('y')).toBe(typesetInline('y'));
});

describe.each([
  'x^{{c1::2::50% of 4}}',
  '\\frac{a}{{{c1::b}}}',
  '\\ce{C + O2 -> {{c1::CO2}}}',
  '\\text{net {{c1::force}}} = ma',
])('the deletion inside %s', (tex) => {
  test.each(['prompt', 'answer'])('is typeset on the %s', (sideName) => {
    const [run] = buildStyledRuns(renderFormulaCard(tex)[sideName].segments);

    expect(JSON.stringify(typesetFormula(run))).toContain('#7EE2B8');
  });
});

test('hides the answer in the source of an invalid formula', () => {
  const { prompt } = renderFormulaCard('\\unknown {{c1::secret}}');

  expect(buildStyledRuns(prompt.segments)[0].text).toBe('\\(\\unknown […]\\)');
});
