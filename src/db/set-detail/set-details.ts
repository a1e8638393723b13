import type { Database } from '@/db/database';
import type { SetSummary } from '@/db/library/library-summary';
import { findSet } from '@/db/library/sets';
import { countFilteredCards, getMasteryCounts, type CardFilter } from '@/db/study/card-filters';
import { getResumeCardIndex } from '@/db/study/resume-point';
import { sumMasteryCounts } from '@/lib/study/mastery';

export type ListFilter = Exclude<CardFilter, 'active'>;
export type FilterCounts = Record<ListFilter, number>;

export type SetDetails = SetSummary & { counts: FilterCounts; resumeCardIndex: number };

export function findSetDetails(database: Database, setId: string): SetDetails | undefined {
  const set = findSet(database, setId);
  if (!set) return undefined;
  const masteryCounts = getMasteryCounts(database, setId);
  const suspendedCount = countFilteredCards(database, setId, 'suspended');
  const cardCount = sumMasteryCounts(masteryCounts) + suspendedCount;
  return {
    ...set,
    cardCount,
    resumeCardIndex: getResumeCardIndex(database, set),
    counts: {
      ...masteryCounts,
      all: cardCount,
      weak: countFilteredCards(database, setId, 'weak'),
      starred: countFilteredCards(database, setId, 'starred'),
      suspended: suspendedCount,
    },
  };
}
