import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { countSetCards } from '@/db/cards';
import type { Database } from '@/db/database';
import { listExamPlans } from '@/db/exam-plans';
import { countSets, findLastStudiedSet } from '@/db/sets';
import { useQuery, useTodayKey } from '@/hooks/use-query';
import { formatDailyTarget, formatExamCountdown } from '@/i18n/exam-labels';
import { i18n } from '@/i18n/i18n';
import { mergeExamPlans } from '@/lib/library/exam-plan';
import { getResumePosition } from '@/lib/library/resume-position';

import { ModuleTile, type TileLayoutProps } from './ModuleTile';

/** Describes today's exam target, else the chunk in progress, else the size of the library. */
function readCaption(database: Database, todayKey: string): string {
  const examPlans = listExamPlans(database, todayKey);
  if (examPlans.length > 0) {
    const plan = mergeExamPlans(examPlans);
    return `${formatDailyTarget(plan)}\n${formatExamCountdown(plan.daysUntilExam)}`;
  }

  const set = findLastStudiedSet(database);
  const position = set && getResumePosition({ ...set, cardCount: countSetCards(database, set.id) });
  if (position) return i18n.t('library.tile.resume', position);

  const setCount = countSets(database);
  return setCount > 0
    ? i18n.t('library.tile.setCount', { count: setCount })
    : i18n.t('library.tile.empty');
}

export function StudyTile({ isWide }: TileLayoutProps): ReactNode {
  const caption = useQuery(readCaption, useTodayKey());
  return (
    <ModuleTile
      moduleId="study"
      caption={caption}
      isWide={isWide}
      onPress={() => router.navigate('/library')}
    />
  );
}
