import { listCards } from '../../../../test/support/short-outline';

describe('topic', () => {
  test('gains an ancestor where two cards would look alike', () => {
    const text = '# Owl\n## Eggs\n- Colour: white\n# Robin\n## Eggs\n- Colour: blue';

    expect(listCards(text).map(([topic]) => topic)).toEqual(['Owl › Eggs', 'Robin › Eggs']);
  });

  test('gains an ancestor above a generic heading', () => {
    expect(listCards('# Gout\n## Treatment\n- Acute: rest')).toEqual([
      ['Gout › Treatment', 'Acute', 'rest'],
    ]);
  });

  test('can be a heading that is only a letter', () => {
    expect(listCards('## (a)\nowl - bird')).toEqual([['(a)', 'owl', 'bird']]);
  });

  test('is cut to 300 characters', () => {
    const [[topic]] = listCards(`# ${'a'.repeat(400)}\nowl - bird`);

    expect(topic).toHaveLength(300);
  });
});
