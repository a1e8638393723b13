import { useEffect, type ReactNode } from 'react';

import { ActiveFocus } from '@/components/focus/ActiveFocus';
import { FocusCompletion } from '@/components/focus/FocusCompletion';
import { FocusSetup } from '@/components/focus/FocusSetup';
import { useFocusStore } from '@/hooks/timers/use-timer-stores';
import { hasUnsavedSteps } from '@/lib/focus/focus-session';
import { isInOvertime } from '@/lib/timer/step-timer';

export default function FocusScreen(): ReactNode {
  const session = useFocusStore((state) => state.session);
  const dismissCompletion = useFocusStore((state) => state.dismissCompletion);
  // Leaving by any route dismisses the completion, so that the next visit opens the setup.
  useEffect(() => dismissCompletion, [dismissCompletion]);

  if (!session) return <FocusSetup />;
  if (isInOvertime(session) && !hasUnsavedSteps(session))
    return <FocusCompletion session={session} />;
  return <ActiveFocus session={session} />;
}
