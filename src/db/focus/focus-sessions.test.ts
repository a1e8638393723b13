import { sumFocusByLabel } from './focus-sessions';
import { seedFocusSession } from '../../../test/builders/timer-builders';
import { createTestTransaction } from '../../../test/support/test-transaction';

test('sums each label regardless of case, largest first', async () => {
  const transaction = await createTestTransaction();
  [null, 'Thesis', 'thesis'].forEach((label) => seedFocusSession(transaction, { label }));

  expect(sumFocusByLabel(transaction.database, 0)).toEqual([
    { label: 'Thesis', totalSec: 3000 },
    { label: null, totalSec: 1500 },
  ]);
});
