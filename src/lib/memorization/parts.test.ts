import { getCue } from './cue';
import { isNamedAfterFirstLine } from './parts';
import { canReciteCard, suggestGrade } from './review-recitation';
import { buildCardParts, buildPartCard } from '../../../test/builders/memorization-builders';

const VERSE = { front: 'Psalm 23:1', back: 'The LORD is my shepherd', sequenceNumber: 1 };
const PAIR = { front: 'the owl', back: 'el búho' };

test.each([
  ['the back of a pair', PAIR, 'el búho'],
  ['the front of a card without a back', { front: 'Snow falls' }, 'Snow falls'],
  ['the whole sentence of a cloze', { kind: 'cloze', front: '{{c1::Snow}} falls' }, 'Snow falls'],
])('recites %s', (_, card, expectedText) => {
  expect(buildCardParts([card])[0].text).toBe(expectedText);
});

test.each([
  ['a picture', { backMedia: ['owl.jpg'] }],
  ['a formula', { back: String.raw`\(a^2 + b^2\)` }],
  ['a hidden part of a picture', { kind: 'occlusion', back: 'Nucleus' }],
])('omits a card whose answer is %s', (_, card) => {
  expect(buildCardParts([card])).toEqual([]);
});

test('makes one part of sibling cards', () => {
  const siblings = ['basic', 'reverse'].map((kind) => ({ ...PAIR, kind, noteId: 'note-1' }));

  expect(buildCardParts(siblings)).toHaveLength(1);
});

test('recites the front of a pair under Swap', () => {
  expect(buildCardParts([PAIR], true)).toMatchObject([
    { text: 'the owl', prompt: { text: 'el búho' } },
  ]);
});

test('hides the reference of a verse under Swap', () => {
  expect(buildCardParts([VERSE], true)).toMatchObject([
    { text: 'The LORD is my shepherd', label: '', prompt: null },
  ]);
});

test.each([
  ['The Lord is my shepherd', true],
  ['The LORD is my shepherd (2)', true],
  ['Psalm 23', false],
])('isNamedAfterFirstLine for "%s" is %s', (setName, expected) => {
  expect(isNamedAfterFirstLine(setName, buildCardParts([VERSE]))).toBe(expected);
});

test('speaks a cue without its speaker or its stage direction', () => {
  const [part] = buildCardParts([{ ...VERSE, front: 'KEEPER: Who is there?\n[He turns.]' }]);

  expect(getCue(part).spokenSide.text).toBe('Who is there?');
});

test.each([
  ['a verse', true, VERSE],
  ['a long answer', true, { back: 'The wood is my shelter; I shall not hurry.' }],
  ['a short answer', false, PAIR],
  ['a reverse card', false, { ...VERSE, kind: 'reverse' }],
])('canReciteCard for %s is %s', (_, expected, card) => {
  expect(canReciteCard(buildPartCard(card))).toBe(expected);
});

test.each([
  [100, 'good'],
  [95, 'good'],
  [94, 'hard'],
  [80, 'hard'],
  [79, 'again'],
])('suggests for %i percent the grade %s', (accuracyPercent, expectedGrade) => {
  expect(suggestGrade(accuracyPercent)).toBe(expectedGrade);
});
