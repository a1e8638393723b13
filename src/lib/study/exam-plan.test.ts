import { buildExamPlan, getDaysUntilExam, mergeExamPlans } from './exam-plan';

function getRemainingChunkCount(overrides, todayKey = '2027-03-01') {
  const progress = {
    examDate: '2027-03-06',
    flockSize: 20,
    unstudiedCount: 300,
    studiedTodayCount: 0,
    ...overrides,
  };
  return buildExamPlan(progress, todayKey).remainingChunkCount;
}

test('plans 3 chunks a day for 300 cards in 5 days', () => {
  expect(getRemainingChunkCount({})).toBe(3);
});

test('rounds a partial chunk up', () => {
  expect(getRemainingChunkCount({ unstudiedCount: 301 })).toBe(4);
});

test.each([
  [20, 280, 2],
  [59, 241, 1],
  [60, 240, 0],
  [100, 200, 0],
])(
  'counts down after %i cards today with %i unstudied to %i',
  (studiedTodayCount, unstudiedCount, expectedCount) => {
    expect(getRemainingChunkCount({ studiedTodayCount, unstudiedCount })).toBe(expectedCount);
  },
);

test('raises the target after a missed day', () => {
  expect(getRemainingChunkCount({}, '2027-03-02')).toBe(4);
});

test('plans every chunk on the day before the exam', () => {
  expect(getRemainingChunkCount({}, '2027-03-05')).toBe(15);
});

test('plans every chunk on the day of the exam', () => {
  expect(getRemainingChunkCount({}, '2027-03-06')).toBe(15);
});

test('counts the days until an exam across a month boundary', () => {
  expect(getDaysUntilExam('2027-04-02', '2027-03-01')).toBe(32);
});

test('merges plans into their total work before the nearest exam', () => {
  const plans = [
    { daysUntilExam: 9, unstudiedCount: 100, remainingChunkCount: 1 },
    { daysUntilExam: 5, unstudiedCount: 300, remainingChunkCount: 3 },
  ];

  expect(mergeExamPlans(plans)).toEqual({
    daysUntilExam: 5,
    unstudiedCount: 400,
    remainingChunkCount: 4,
  });
});
