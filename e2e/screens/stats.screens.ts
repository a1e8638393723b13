import { incrementDayCounts } from '@/db/stats/day-activities';

import { insertSampleData } from '../../dev/sample-data/insert-sample-data';
import { insertSampleHistory } from '../../dev/sample-data/insert-sample-history';
import { defineScreen } from '../support/define-screen';
import { scrollToText } from '../support/scroll-to-text';

const options = { path: '/stats', now: new Date(2027, 0, 22, 19).getTime() };
const historyOptions = {
  ...options,
  isPro: true,
  seed: insertSampleData,
};

defineScreen('stats-overview', historyOptions);

defineScreen('stats-known', historyOptions, (page) => scrollToText(page, 'Cards known'));

defineScreen('stats-hardest', historyOptions, (page) => scrollToText(page, 'Reviews recalled'));

defineScreen('stats-reading', historyOptions, (page) => scrollToText(page, 'Reading and focus'));

defineScreen('stats-calendar', historyOptions, (page) => scrollToText(page, 'Day by day'));

defineScreen('stats-first-day', options);

defineScreen('stats-lapsed-free', {
  ...options,
  seed: (transaction) => incrementDayCounts(transaction, '2027-01-19', { cardsStudied: 3 }),
});

defineScreen('stats-large-figures', {
  ...historyOptions,
  seed(transaction) {
    insertSampleHistory(transaction, 1095);
    incrementDayCounts(transaction, '2027-01-21', { cardsStudied: 1800, readingSec: 80_000 });
  },
});
