import { selectExpiredBackups } from './retention';

/** Returns a backup made on `dayOfMonth` of March 2027. */
function buildBackup(dayOfMonth, overrides = {}) {
  return {
    createdAt: new Date(2027, 2, dayOfMonth, 9).getTime(),
    cardCount: 10,
    dataVersion: { generationId: 'initial', commitCount: 1 },
    label: dayOfMonth,
    ...overrides,
  };
}

function buildDailyBackups(firstDay, lastDay, overrides?) {
  return Array.from({ length: lastDay - firstDay + 1 }, (_, index) =>
    buildBackup(firstDay + index, overrides),
  );
}

/** Saves `backups` in order, deleting the expired ones each time. Returns the remaining labels. */
function listRetainedLabels(kind, backups) {
  let retainedBackups = [];
  for (const backup of backups) {
    retainedBackups.unshift(backup);
    const expiredBackups = selectExpiredBackups(kind, retainedBackups);
    retainedBackups = retainedBackups.filter((item) => !expiredBackups.includes(item));
  }
  return retainedBackups.map(({ label }) => label).reverse();
}

test('thins daily backups to weekly ones after seven days', () => {
  expect(listRetainedLabels('automatic', buildDailyBackups(1, 31))).toEqual([
    3, 10, 17, 24, 25, 26, 27, 28, 29, 30, 31,
  ]);
});

test('keeps a bounded number over a year', () => {
  expect(listRetainedLabels('automatic', buildDailyBackups(1, 367))).toHaveLength(11);
});

test('keeps the fullest backup however old it is', () => {
  const backups = [buildBackup(1, { cardCount: 900 }), ...buildDailyBackups(2, 365)];

  expect(listRetainedLabels('automatic', backups)).toContain(1);
});

test('never evicts a backup with cards for one without', () => {
  const backups = [...buildDailyBackups(1, 3), ...buildDailyBackups(4, 99, { cardCount: 0 })];

  expect(listRetainedLabels('automatic', backups).slice(0, 3)).toEqual([1, 2, 3]);
});

test('keeps only the newest automatic backup of a day', () => {
  const backups = [buildBackup(1, { label: 'morning' }), buildBackup(1, { label: 'evening' })];

  expect(listRetainedLabels('automatic', backups)).toEqual(['evening']);
});

test('keeps the first copy of a long series of restores', () => {
  const backups = Array.from({ length: 10 }, (_, label) => buildBackup(1, { label }));

  expect(listRetainedLabels('beforeRestore', backups)).toEqual([0, 3, 4, 5, 6, 7, 8, 9]);
});
