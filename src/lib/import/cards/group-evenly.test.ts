import { listCards } from '../../../../test/support/short-outline';

describe('a long back', () => {
  test('splits evenly between points', () => {
    expect(listCards('Days\n- Mon\n- Tue\n- Wed\n- Thu\n- Fri\n- Sat\n- Sun')).toEqual([
      ['', 'Days (1/2)', '• Mon\n• Tue\n• Wed\n• Thu'],
      ['', 'Days (2/2)', '• Fri\n• Sat\n• Sun'],
    ]);
  });

  test('splits between sentences, but not after an abbreviation', () => {
    const first = `${'Owls hoot '.repeat(24)}near St. Ives at night.`;
    const second = `${'Larks sing '.repeat(24)}at dawn.`;

    expect(listCards(`# Calls\n${first} ${second}`).map(([, , back]) => back)).toEqual([
      first,
      second,
    ]);
  });
});
