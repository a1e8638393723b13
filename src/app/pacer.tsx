import type { ReactNode } from 'react';

import { ActivePacer } from '@/components/pacer/ActivePacer';
import { PacerSetup } from '@/components/pacer/PacerSetup';
import { PacerSummary } from '@/components/pacer/PacerSummary';
import { usePacerStore } from '@/hooks/timers/use-timer-stores';

export default function PacerScreen(): ReactNode {
  const session = usePacerStore((state) => state.session);
  const result = usePacerStore((state) => state.result);

  if (session) return <ActivePacer session={session} />;
  if (result) return <PacerSummary result={result} />;
  return <PacerSetup />;
}
