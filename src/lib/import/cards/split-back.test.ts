import { listCards, listFronts } from '../../../../test/support/long-outline';

describe('a long back', () => {
  const ENDING = `${'on and '.repeat(35)}on.`;

  test('shows the subject of a later part', () => {
    expect(listFronts(`# Calls\nOwls hoot ${ENDING}\n\nYoung larks can sing ${ENDING}`)).toEqual([
      'Calls (1/2)',
      'Calls (2/2)\nYoung larks can …',
    ]);
  });

  test('does not show a formula that starts a later part', () => {
    const text = `# Calls\n${'- $f = 1/T$\n'.repeat(12)}`;

    expect(listFronts(text)).toEqual(['Calls (1/2)', 'Calls (2/2)']);
  });

  test('shows the words of a later part up to its display formula', () => {
    const text = `# Calls\nOwls hoot ${ENDING}\n\nPitch follows $$f = 1/T$$ ${ENDING}`;

    expect(listFronts(text)).toEqual(['Calls (1/2)', 'Calls (2/2)\nPitch follows …']);
  });

  test('does not show most of a later part in a script without spaces', () => {
    const text = `# Calls\nOwls hoot ${ENDING} ${ENDING}\n\n${'猫头鹰在夜间叫。'.repeat(30)} a b c d`;

    expect(listFronts(text)).toEqual(['Calls (1/2)', 'Calls (2/2)']);
  });

  test('is split before a point instead of among its nested points', () => {
    const text =
      '# Calls\n- Hoot\n- Hiss\n- Snap\n- Young owls can beg\n  - At dusk\n  - At dawn\n- Bark';

    expect(listCards(text)[1][2]).toBe('• Young owls can beg\n  • At dusk\n  • At dawn\n• Bark');
  });

  test('grows past the usual length to keep a sentence with the one that it refers to', () => {
    expect(listFronts(`# Calls\nOwls hoot ${ENDING}\n\nThis carries ${ENDING}`)).toEqual(['Calls']);
  });

  test('leaves no short last part', () => {
    const text = `# Calls\n${`- Owls hoot ${'on and '.repeat(18)}on\n`.repeat(4)}- Larks sing`;

    expect(listCards(text).map(([, , back]) => back.split('\n').length)).toEqual([2, 3]);
  });

  test('gives no later part that is only a program', () => {
    const text = `# Counter\nIt counts ${ENDING}\n\n\`\`\`c\n${'count += 1;\n'.repeat(40)}\`\`\``;

    expect(listFronts(text)).toEqual(['Counter']);
  });
});
