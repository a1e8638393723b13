import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/lists/ListRow';
import type { ReadingHistoryEntry } from '@/db/pacer/reading-history';
import { usePacerStore } from '@/hooks/timers/use-timer-stores';
import { useLocale } from '@/hooks/ui/use-locale';
import { useViewport } from '@/hooks/ui/use-viewport';
import { describeDuration } from '@/i18n/timer-text';
import { getEndPage } from '@/lib/pacer/reading-result';

type Props = { session: ReadingHistoryEntry; onPress: () => void };

export function ReadingSessionRow({ session, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const separator = useViewport().isLargeText ? '\n' : ' · ';
  const { id, bookTitle, durationSec, pageCount, startedAt, startPage } = session;
  const isInProgress = usePacerStore((state) => state.session?.id === id);
  const endPage = getEndPage(session, pageCount);
  const pages =
    endPage > startPage
      ? t('pacer.history.pages', { startPage, endPage })
      : t('pacer.page', { page: startPage });

  return (
    <ListRow
      title={bookTitle ?? t('pacer.history.untitled')}
      subtitle={
        isInProgress
          ? t('timers.history.inProgress')
          : `${formatDate(startedAt, 'time')}${separator}${pages}`
      }
      value={describeDuration(durationSec)}
      maxLineCount={2}
      onPress={isInProgress ? undefined : onPress}
    />
  );
}
