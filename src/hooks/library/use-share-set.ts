import { useRuntime } from '@/hooks/runtime/use-runtime';
import { useSingleFlight } from '@/hooks/ui/use-single-flight';
import { shareSetCsv } from '@/stores/import/share-set-csv';

/** Returns a function that opens the share sheet with the cards of `set` as a CSV file. */
export function useShareSet(set: { id: string; name: string }): () => Promise<void> {
  const runtime = useRuntime();
  // Android rejects a share request while another is pending.
  return useSingleFlight(() => shareSetCsv(runtime, set));
}
