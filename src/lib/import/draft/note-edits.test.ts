import {
  canJoinNotes,
  canSwapSides,
  joinNotes,
  listSplitOffsets,
  splitNote,
  swapSides,
} from './note-edits';

test('swaps images along with the text', () => {
  const note = swapSides({ front: 'a', back: 'b', backMedia: ['b.png'] });

  expect(note).toEqual({ front: 'b', back: 'a', frontMedia: ['b.png'] });
});

test.each([
  ['without an answer', { front: 'a', back: '' }],
  ['with a cloze deletion', { front: '{{c1::a}}', back: 'b' }],
  ['whose back exceeds the front limit', { front: 'a', back: 'b'.repeat(2001) }],
])('offers no swap for a note %s', (_, note) => {
  expect(canSwapSides(note)).toBe(false);
});

test.each([
  ['one. two\nthree', [9]],
  ['one. two, three', [5]],
  ['one, two', [5]],
  ['\\(f(a, b)\\)', []],
])('splits %j at the offsets %j', (back, expectedOffsets) => {
  expect(listSplitOffsets(back)).toEqual(expectedOffsets);
});

test('numbers the two parts of a split list', () => {
  expect(splitNote({ front: 'Signs', back: '• Crackles\n• Edema' }, 11)).toMatchObject([
    { front: 'Signs (1/2)', back: 'Crackles' },
    { front: 'Signs (2/2)', back: 'Edema' },
  ]);
});

test('splits off a pair as a card of its own', () => {
  expect(splitNote({ front: 'nido', back: 'nest; ala – wing' }, 6)).toMatchObject([
    { front: 'nido', back: 'nest' },
    { front: 'ala', back: 'wing' },
  ]);
});

test('joins a pair as a line of the back', () => {
  const note = joinNotes({ front: 'Digoxin', back: 'glycoside' }, { front: 'Note', back: 'toxic' });

  expect(note).toMatchObject({ front: 'Digoxin', back: 'glycoside\nNote: toxic' });
});

test('joins two parts under their common front', () => {
  const note = joinNotes({ front: 'Signs (1/2)', back: 'a' }, { front: 'Signs (2/2)', back: 'b' });

  expect(note).toMatchObject({ front: 'Signs', back: 'a\nb' });
});

test('offers no join past the limit of a back', () => {
  expect(canJoinNotes({ front: 'a', back: 'b'.repeat(4000) }, { front: 'c', back: '' })).toBe(
    false,
  );
});
