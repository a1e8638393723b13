import { findSet } from '@/db/library/sets';
import { useQuery } from '@/hooks/runtime/use-query';
import { DEFAULT_STUDY_OPTIONS, type StudyOptions } from '@/lib/study/study-options';

export function useStudyOptions(setId: string): StudyOptions {
  return useQuery(findSet, setId) ?? DEFAULT_STUDY_OPTIONS;
}
