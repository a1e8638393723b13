import { splitSecondsByDay } from './seconds-by-day';

function splitLocalIntervals(...localIntervals) {
  const intervals = localIntervals.map(([start, end]) => ({
    startedAt: Date.parse(start),
    endedAt: Date.parse(end),
  }));
  return splitSecondsByDay(intervals);
}

test('splits an interval at local midnight', () => {
  expect(splitLocalIntervals(['2027-03-01T23:50', '2027-03-02T00:05'])).toEqual({
    '2027-03-01': 600,
    '2027-03-02': 300,
  });
});

test('skips a day spent paused', () => {
  expect(
    splitLocalIntervals(
      ['2027-03-01T09:00', '2027-03-01T09:01'],
      ['2027-03-03T09:00', '2027-03-03T09:02'],
    ),
  ).toEqual({ '2027-03-01': 60, '2027-03-03': 120 });
});

test('loses no second to rounding', () => {
  expect(splitLocalIntervals(['2027-03-01T23:59:30.500', '2027-03-02T00:00:30.500'])).toEqual({
    '2027-03-01': 29,
    '2027-03-02': 31,
  });
});

test('counts 23 hours on the day that daylight saving starts', () => {
  expect(splitLocalIntervals(['2027-03-14T00:00', '2027-03-15T00:01'])).toEqual({
    '2027-03-14': 82_800,
    '2027-03-15': 60,
  });
});

test('leaves counted time on the day that another time zone gave it', () => {
  const intervals = [
    { startedAt: Date.parse('2027-03-01T20:00'), endedAt: Date.parse('2027-03-01T20:15') },
  ];

  expect(splitSecondsByDay(intervals, { '2027-03-02': 600 })).toEqual({
    '2027-03-02': 600,
    '2027-03-01': 300,
  });
});
