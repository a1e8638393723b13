import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { ReadingCorrectionForm } from '@/components/pacer/history/ReadingCorrectionForm';
import { ReadingSessionRow } from '@/components/pacer/history/ReadingSessionRow';
import { HistoryScreen } from '@/components/timers/history/HistoryScreen';
import { SessionMenu } from '@/components/timers/history/SessionMenu';
import { listReadingSessions, type ReadingHistoryEntry } from '@/db/pacer/reading-history';
import { deleteReadingSession } from '@/db/pacer/reading-sessions';
import { useQuery } from '@/hooks/runtime/use-query';
import { useHistoryRange } from '@/hooks/timers/use-history-range';

export default function ReadingSessionsScreen(): ReactNode {
  const { bookId } = useLocalSearchParams<{ bookId?: string }>();
  const range = useHistoryRange();
  const sessions = useQuery(listReadingSessions, range.endTime, range.limit, bookId);
  const [openSession, setOpenSession] = useState<ReadingHistoryEntry | null>(null);
  const closeMenu = (): void => setOpenSession(null);

  return (
    <HistoryScreen
      timerKind="pacer"
      range={range}
      sessions={sessions}
      renderRow={(session) => (
        <ReadingSessionRow session={session} onPress={() => setOpenSession(session)} />
      )}
    >
      {openSession && (
        <SessionMenu
          timerKind="pacer"
          startedAt={openSession.startedAt}
          correctionForm={<ReadingCorrectionForm session={openSession} onClose={closeMenu} />}
          deleteSession={(transaction) => deleteReadingSession(transaction, openSession)}
          onClose={closeMenu}
        />
      )}
    </HistoryScreen>
  );
}
