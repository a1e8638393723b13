import { sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import type { Steps } from '@/lib/jobs/steps';

/** Keeps one transaction open across `steps`. An error or an early `return` rolls it back. */
export function* wrapInTransaction<Result>(
  database: Database,
  steps: Steps<Result>,
): Steps<Result> {
  let isCommitted = false;
  database.run(sql`begin`);
  try {
    const result = yield* steps;
    database.run(sql`commit`);
    isCommitted = true;
    return result;
  } finally {
    if (!isCommitted) database.run(sql`rollback`);
  }
}
