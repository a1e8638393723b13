import { convertSchedule } from './convert-schedule';

const CREATED_AT = Date.parse('2027-01-01T09:00:00Z');
const NOW = Date.parse('2027-03-01T09:00:00Z');

function convertReviewCard(overrides = {}) {
  const schedule = {
    type: 2,
    queue: 2,
    due: 10,
    intervalDays: 3,
    easePermille: 2450,
    reps: 6,
    lapses: 1,
    data: '',
  };
  return convertSchedule({ ...schedule, ...overrides }, CREATED_AT, NOW);
}

test('keeps the state of a review card', () => {
  expect(convertReviewCard().srsState).toEqual({
    state: 'review',
    ease: 2.45,
    intervalDays: 3,
    reps: 5,
    lapses: 1,
    dueAt: Date.parse('2027-01-11T09:00:00Z'),
    lastReviewedAt: Date.parse('2027-01-08T09:00:00Z'),
    lastGrade: null,
    stability: null,
    difficulty: null,
  });
});

test('gives a new card no state', () => {
  expect(convertReviewCard({ type: 0 })).toBeNull();
});

test('reads the due time of a learning card as epoch seconds', () => {
  expect(convertReviewCard({ type: 1, due: 1_800_000_000 }).srsState.dueAt).toBe(1_800_000_000_000);
});

test('gives a card without ease the initial ease', () => {
  expect(convertReviewCard({ type: 1, easePermille: 0 }).srsState.ease).toBe(2.5);
});

test('clamps an ease above our maximum', () => {
  expect(convertReviewCard({ easePermille: 4100 }).srsState.ease).toBe(3);
});

test('keeps the FSRS memory state', () => {
  const { srsState } = convertReviewCard({ data: '{"s":3.42,"d":5.17,"lrt":1700000500}' });

  expect(srsState).toMatchObject({
    stability: 3.42,
    difficulty: 5.17,
    lastReviewedAt: 1_700_000_500_000,
  });
});

test.each([
  [1, { masteryLevel: 'learning', isWeak: false }],
  [2, { masteryLevel: 'known', isWeak: false }],
  [3, { masteryLevel: 'learning', isWeak: true }],
])('derives the mastery of card type %i', (type, expected) => {
  expect(convertReviewCard({ type })).toMatchObject(expected);
});
