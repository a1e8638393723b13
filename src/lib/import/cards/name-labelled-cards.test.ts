import { listFronts } from '../../../../test/support/long-outline';

describe('a definition', () => {
  test.each([
    '**Def.** A graph is **planar** if no edges cross.',
    '## Definition\nA graph is **planar** if no edges cross.',
  ])('names the bold term of %j', (text) => {
    expect(listFronts(`# Graphs\n${text}`)).toEqual(['Definition: planar']);
  });

  test('names none of several bold terms', () => {
    expect(listFronts('# Graphs\n**Def.** A walk is **open** or **closed**.')).toEqual(['Def.']);
  });
});

describe('a proof', () => {
  test('names the theorem above it', () => {
    const text = '# Graphs\n**Theorem**: Every tree is planar.\n\n**Proof**: Remove a leaf.';

    expect(listFronts(text)[1]).toBe('Proof: Every tree is planar.');
  });

  test('names no other card above it', () => {
    const text = '# Graphs\n**Tree**: A graph without cycles.\n\n**Proof**: Remove a leaf.';

    expect(listFronts(text)).toEqual(['Tree', 'Proof']);
  });

  test('keeps its steps on one card', () => {
    const text = '# Graphs\n**Proof**: By induction.\n- Base: one node\n- Step: add a leaf';

    expect(listFronts(text)).toEqual(['Proof']);
  });
});
