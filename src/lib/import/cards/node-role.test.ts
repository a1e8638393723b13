import { listCards } from '../../../../test/support/short-outline';
import { parseNotes } from '../parse-notes';

describe('numbered lines', () => {
  const TERMS = 'Owls\n1. Barn - pale\n2. Tawny - brown';

  test('can be split if they hold pairs', () => {
    expect(parseNotes(TERMS, 'auto').canSplitListItems).toBe(true);
  });

  test('cannot be split if they hold no pair', () => {
    expect(parseNotes('1. Barn\n2. Tawny', 'auto').canSplitListItems).toBe(false);
  });

  test('split into terms with shouldSplitListItems', () => {
    expect(listCards(TERMS, { shouldSplitListItems: true })).toEqual([
      ['Owls', 'Barn', 'pale'],
      ['Owls', 'Tawny', 'brown'],
    ]);
  });

  test('can be joined only under a heading', () => {
    expect(parseNotes('1. Barn\n2. Tawny', 'auto').canJoinListItems).toBe(false);
  });

  test("join their heading's back with shouldJoinListItems", () => {
    expect(
      parseNotes('Owls\n1. Barn\n2. Tawny', 'auto', { shouldJoinListItems: true }),
    ).toMatchObject({
      cards: [{ front: 'Owls', back: '1. Barn\n2. Tawny' }],
      canJoinListItems: true,
    });
  });

  test('count up if each is typed as "1."', () => {
    expect(listCards('1. Barn\n1. Tawny\n1. Snowy').map(([, front]) => front)).toEqual([
      'Item 1',
      'Item 2',
      'Item 3',
    ]);
  });

  test('are terms if they start in bold under a Markdown heading', () => {
    expect(listCards('# Owls\n1. **Barn**: pale')).toEqual([['Owls', 'Barn', 'pale']]);
  });

  test('are fronts if most have bullets of their own', () => {
    expect(listCards('1. Barn\n- pale\n\n2. Tawny\n- brown')).toEqual([
      ['', 'Barn', 'pale'],
      ['', 'Tawny', 'brown'],
    ]);
  });

  test('are points if they nest under a bullet', () => {
    expect(listCards('- Hunt\n  1. Listen\n  2. Dive')).toEqual([
      ['', 'Hunt', '1. Listen\n2. Dive'],
    ]);
  });
});
