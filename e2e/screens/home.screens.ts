import { sql } from 'drizzle-orm';

import { soundMixes } from '@/db/schema/preferences';

import { insertSampleData } from '../../dev/sample-data/insert-sample-data';
import { defineScreen } from '../support/define-screen';

defineScreen('home-first-launch', {});

defineScreen('home', { isPro: true, seed: insertSampleData });

defineScreen('not-found', { path: '/unknown' });

defineScreen('crash', {
  path: '/ambience',
  expectedConsoleError: /JSON/,
  seed({ database, now }) {
    const malformedMix = { id: 'mix-1', name: 'Cabin', volumes: sql`'{'`, createdAt: now };
    database.insert(soundMixes).values(malformedMix).run();
  },
});
