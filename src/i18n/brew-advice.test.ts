import { describeBeanAdvice, describeNextChange } from './brew-advice';
import { V60_RECIPE } from '../../test/builders/brew-builders';

/** Each row is `[grindSetting, taste, rating, overrides]`, newest first. */
function buildHistory(rows) {
  return rows.map(([grindSetting, taste, rating = null, overrides], index) => ({
    ...V60_RECIPE,
    id: `log-${index}`,
    beanId: 'bean-1',
    recipeId: 'v60-one-cup',
    tempC: 94,
    grindSetting,
    taste,
    rating,
    ...overrides,
  }));
}

function describeChange(...rows) {
  const history = buildHistory(rows);
  return describeNextChange(history[0], history[0].taste, history, 'g_ml');
}

function describeBean(...rows) {
  return describeBeanAdvice(buildHistory(rows), 'g_ml');
}

describe('the next change', () => {
  test.each([
    ['sour', 'Grind a little finer than 26 clicks, and change nothing else.'],
    ['bitter', 'Grind a little coarser than 26 clicks, and change nothing else.'],
  ])('names no new setting after a single %s brew', (taste, expectedText) => {
    expect(describeChange(['26 clicks', taste])).toBe(expectedText);
  });

  test.each([
    ['26 clicks', '18 clicks', '22 clicks'],
    ['18 clicks', '26', '22 clicks'],
    ['Ode 4,5', 'ode 3.5', 'Ode 4.0'],
  ])('between a sour %s and a bitter %s is %s', (sourSetting, bitterSetting, expectedSetting) => {
    expect(describeChange([sourSetting, 'sour'], [bitterSetting, 'bitter'])).toContain(
      `Grind at ${expectedSetting},`,
    );
  });

  test('uses the nearest setting with the opposite taste', () => {
    expect(describeChange(['20', 'bitter'], ['30', 'sour'], ['24', 'sour'])).toMatch(
      /^Grind at 22,/,
    );
  });

  test.each([
    ['22 clicks', '2 turns'],
    ['1.5.2', '1.2.0'],
    ['coarse', 'fine'],
  ])('finds no setting between %s and %s', (sourSetting, bitterSetting) => {
    expect(describeChange([sourSetting, 'sour'], [bitterSetting, 'bitter'])).toMatch(
      /^Grind a little finer/,
    );
  });

  test('changes the temperature when the adjacent setting had the opposite taste', () => {
    expect(describeChange(['22', 'sour'], ['21', 'bitter'])).toBe(
      'Keep the grind at 22, and use slightly hotter water.',
    );
  });

  test('restores only the grind when two variables differ from the best brew', () => {
    expect(describeChange(['26', 'sour'], ['22', 'balanced', 5, { tempC: 97 }])).toBe(
      'Go back to 22, the grind of your best brew.',
    );
  });

  test('restores the temperature when the grind is that of the best brew', () => {
    expect(describeChange(['22 clicks', 'sour'], ['22', 'balanced', 5, { tempC: 97 }])).toMatch(
      /^Go back to 97.°C/,
    );
  });

  test('ignores the brews of another recipe', () => {
    expect(
      describeChange(['26', 'sour'], ['30', 'balanced', 5, { recipeId: 'v60-four-six' }]),
    ).toMatch(/^Grind a little finer/);
  });

  test('lowers the ratio after a weak brew', () => {
    expect(describeChange(['22', 'weak'])).toBe('Try a ratio of 1:15, and change nothing else.');
  });

  test('gives the general advice at the limit of the ratio', () => {
    expect(describeChange(['8', 'weak', 2, { methodId: 'moka_pot', ratio: 10 }])).toMatch(
      /^Grind one step finer/,
    );
  });
});

describe('the advice for a bean', () => {
  test('contrasts the best grind with a sour and a bitter one', () => {
    const advice = describeBean(
      ['22 clicks', 'balanced', 5],
      ['19 clicks', 'bitter', 2],
      ['24 clicks', 'sour', 3],
      ['26 clicks', 'sour', 2],
    );

    expect(advice).toEqual({
      title: '22 clicks was your best',
      details: ['26 was sour and 19 was bitter.'],
    });
  });

  test('does not call a poor brew the best', () => {
    expect(describeBean(['26', 'sour', 2]).title).toBe('Last time it was sour');
  });

  test('asks for feedback while no brew has any', () => {
    expect(describeBean(['26', null]).title).toBe('Dial in this bag');
  });
});
