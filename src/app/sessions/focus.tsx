import { useState, type ReactNode } from 'react';

import { BranchPanel } from '@/components/focus/birds/BranchPanel';
import { FocusCorrectionForm } from '@/components/focus/history/FocusCorrectionForm';
import { FocusSessionRow } from '@/components/focus/history/FocusSessionRow';
import { HistoryScreen } from '@/components/timers/history/HistoryScreen';
import { SessionMenu } from '@/components/timers/history/SessionMenu';
import {
  deleteFocusSession,
  listFocusSessions,
  type SavedFocusSession,
} from '@/db/focus/focus-sessions';
import { useQuery } from '@/hooks/runtime/use-query';
import { useHistoryRange } from '@/hooks/timers/use-history-range';

export default function FocusSessionsScreen(): ReactNode {
  const range = useHistoryRange();
  const sessions = useQuery(listFocusSessions, range.endTime, range.limit);
  const [openSession, setOpenSession] = useState<SavedFocusSession | null>(null);
  const closeMenu = (): void => setOpenSession(null);

  return (
    <HistoryScreen
      timerKind="focus"
      range={range}
      sessions={sessions}
      summary={<BranchPanel dayKey={range.lastDayKey} />}
      renderRow={(session) => (
        <FocusSessionRow
          session={session}
          speciesId={session.speciesId}
          onPress={() => setOpenSession(session)}
        />
      )}
    >
      {openSession && (
        <SessionMenu
          timerKind="focus"
          startedAt={openSession.startedAt}
          correctionForm={<FocusCorrectionForm session={openSession} onClose={closeMenu} />}
          deleteSession={(transaction) => deleteFocusSession(transaction, openSession)}
          onClose={closeMenu}
        />
      )}
    </HistoryScreen>
  );
}
