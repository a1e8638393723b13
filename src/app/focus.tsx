import type { ReactNode } from 'react';

import { ActiveFocus } from '@/components/focus/ActiveFocus';
import { FocusCompletion } from '@/components/focus/FocusCompletion';
import { FocusSetup } from '@/components/focus/FocusSetup';
import { useFocusStore } from '@/hooks/timers/use-timer-stores';

export default function FocusScreen(): ReactNode {
  const session = useFocusStore((state) => state.session);
  const completedMin = useFocusStore((state) => state.completedMin);

  if (session) return <ActiveFocus session={session} />;
  if (completedMin !== null) return <FocusCompletion completedMin={completedMin} />;
  return <FocusSetup />;
}
