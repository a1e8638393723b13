import { useEffect, useState } from 'react';

import type { DeckPlan } from '@/lib/import/anki/plan-decks';
import type { AnkiPackage } from '@/stores/anki/anki-package';
import { readSampleNotes, type SampleNote } from '@/stores/anki/read-sample-notes';

/** Returns `null` while loading. A failure gives no samples; the import itself reports it. */
export function useSampleNotes(ankiPackage: AnkiPackage, deck: DeckPlan): SampleNote[] | null {
  const [sampleNotes, setSampleNotes] = useState<SampleNote[] | null>(null);
  useEffect(() => {
    readSampleNotes(ankiPackage, deck).then(setSampleNotes, () => setSampleNotes([]));
  }, [ankiPackage, deck]);
  return sampleNotes;
}
