import { listWeekDayKeys, sumCardsByDay, sumReadingSecByWeek } from './periods';

// 28 February 2027 is a Sunday.
const activities = [
  { date: '2027-02-22', cardsStudied: 9, readingSec: 0, focusSec: 0 },
  { date: '2027-02-23', cardsStudied: 4, readingSec: 60, focusSec: 0 },
  { date: '2027-02-28', cardsStudied: 0, readingSec: 120, focusSec: 0 },
  { date: '2027-03-01', cardsStudied: 7, readingSec: 300, focusSec: 0 },
];

test('sums the cards of the 7 days that end today', () => {
  expect(sumCardsByDay(activities, '2027-03-01').map((day) => day.total)).toEqual([
    4, 0, 0, 0, 0, 0, 7,
  ]);
});

test.each([
  ['Sunday', 0, [0, 0, 0, 60, 420]],
  ['Monday', 1, [0, 0, 0, 180, 300]],
])('sums reading in weeks that start on %s', (_, weekStartsOn, expectedTotals) => {
  const weeks = sumReadingSecByWeek(activities, '2027-03-01', weekStartsOn);

  expect(weeks.map((week) => week.total)).toEqual(expectedTotals);
});

test('lists a week that starts on Saturday across a daylight-saving change', () => {
  expect(listWeekDayKeys('2027-03-16', 6)).toEqual([
    '2027-03-13',
    '2027-03-14',
    '2027-03-15',
    '2027-03-16',
    '2027-03-17',
    '2027-03-18',
    '2027-03-19',
  ]);
});
