import { useUpdateDraft } from '@/hooks/import/use-import-stores';
import type { ParseOptions } from '@/lib/import/types';

export function useUpdateParseOptions(): (changes: ParseOptions) => void {
  const updateDraft = useUpdateDraft();
  return (changes) =>
    updateDraft((draft) => ({ ...draft, parseOptions: { ...draft.parseOptions, ...changes } }));
}
