import { buildExamSchedule, getDaysUntilExam } from './exam-plan';

/** Plans 300 cards for an exam on 10 March, chosen on 1 March. */
function buildSchedule(todayKey, overrides = {}) {
  const progress = {
    examDate: '2027-03-10',
    startDate: '2027-03-01',
    lastPracticeExamDate: null,
    unstudiedCount: 300,
    studiedTodayCount: 0,
    ...overrides,
  };
  return buildExamSchedule(progress, todayKey);
}

test.each([
  ['over six of nine days', '2027-03-01', 50],
  ['over the five days left after a missed day', '2027-03-02', 60],
  ['over two of the last three days when far behind', '2027-03-07', 150],
  ['at once on the eve of the exam', '2027-03-09', 300],
  ['at once on the day of the exam', '2027-03-10', 300],
  ['from today after the clock is set before the start', '2027-02-23', 30],
])('plans the new cards %s', (_, todayKey, expectedCount) => {
  expect(buildSchedule(todayKey).newCount).toBe(expectedCount);
});

test('starts today without a start date', () => {
  expect(buildSchedule('2027-03-04', { startDate: null }).newCount).toBe(75);
});

test.each([
  [7, 43],
  [50, 0],
  [100, 0],
])('counts down after %i new cards today to %i', (studiedTodayCount, expectedCount) => {
  const progress = { studiedTodayCount, unstudiedCount: 300 - studiedTodayCount };

  expect(buildSchedule('2027-03-01', progress).newCount).toBe(expectedCount);
});

test.each([
  ['2027-03-08', null, false],
  ['2027-03-09', '2027-03-08', true],
  ['2027-03-10', null, true],
  ['2027-03-10', '2027-03-09', false],
])('on %s after a practice exam on %s, another is due: %s', (todayKey, lastDate, isExpectedDue) => {
  const schedule = buildSchedule(todayKey, { lastPracticeExamDate: lastDate });

  expect(schedule.isPracticeExamDue).toBe(isExpectedDue);
});

test('counts the days until an exam across a month boundary', () => {
  expect(getDaysUntilExam('2027-04-02', '2027-03-01')).toBe(32);
});
