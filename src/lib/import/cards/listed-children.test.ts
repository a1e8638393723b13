import { listCards } from '../../../../test/support/long-outline';

test.each([
  ['$m$', '\\(m\\)'],
  ['m', 'm'],
])('lists the symbol %s with its meaning', (source, symbol) => {
  const [[, , back]] = listCards(`# Weight\n$$W = mg$$\n\nWhere:\n- ${source}: mass\n- g: gravity`);

  expect(back).toContain(`• ${symbol}: mass\n• g: gravity`);
});

describe('a question above lead-ins with terms', () => {
  const TEXT =
    '## Is soaring good?\n- Gains:\n  - Range: it goes far\n- Costs:\n  - Delay: it is slow';

  test('names the terms on its back', () => {
    expect(listCards(TEXT)[0][2]).toBe('• Gains:\n  • Range\n• Costs:\n  • Delay');
  });

  test('keeps a card for each term', () => {
    expect(listCards(TEXT).map(([, front]) => front)).toEqual([
      'Is soaring good?',
      'Range',
      'Delay',
    ]);
  });
});
