import { readStudyOptions } from '@/db/study/study-set';
import { useQuery } from '@/hooks/runtime/use-query';
import type { StudyOptions } from '@/lib/study/study-options';

export function useStudyOptions(setId: string | undefined): StudyOptions {
  return useQuery(readStudyOptions, setId);
}
