import { getResumePosition } from './resume-position';

const SET = { lastStudiedAt: 1000, resumeCardIndex: 20, cardCount: 45, flockSize: 20 };

test('returns the chunk that contains the resume card', () => {
  expect(getResumePosition(SET)).toEqual({ chunkNumber: 2, chunkCount: 3 });
});

test.each([
  ['was never studied', { lastStudiedAt: null }],
  ['is studied to its last card', { resumeCardIndex: 45 }],
  ['has one chunk', { flockSize: 50 }],
])('returns null for a set that %s', (_, overrides) => {
  expect(getResumePosition({ ...SET, ...overrides })).toBeNull();
});
