import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@/components/ui/content/IconBadge';
import { ListRow } from '@/components/ui/lists/ListRow';
import { moduleIcons } from '@/constants/icons';
import { moduleColors } from '@/constants/theme';
import type { SavedFocusSession } from '@/db/focus/focus-sessions';
import { useFocusStore } from '@/hooks/timers/use-timer-stores';
import { useLocale } from '@/hooks/ui/use-locale';
import { useViewport } from '@/hooks/ui/use-viewport';
import { describeDuration } from '@/i18n/timer-text';
import { getRoundId } from '@/lib/focus/focus-plan';
import type { PaletteId } from '@/lib/settings/settings';

import { Bird } from '../birds/Bird';

const ICON_SIZE = 40;

type Props = { session: SavedFocusSession; speciesId: PaletteId | null; onPress: () => void };

export function FocusSessionRow({ session, speciesId, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const { isCompact } = useViewport();
  const currentRoundId = useFocusStore(
    (state) => state.session && getRoundId(state.session.plan, state.session.roundNumber),
  );
  const isInProgress = session.id === currentRoundId && !session.completed;
  const timeLabel = isInProgress
    ? t('timers.history.inProgress')
    : formatDate(session.startedAt, 'time');
  const duration = describeDuration(session.actualSec);

  return (
    <ListRow
      title={session.label ?? t('common.modules.focus')}
      subtitle={isCompact ? `${timeLabel} · ${duration}` : timeLabel}
      value={isCompact ? undefined : duration}
      maxLineCount={2}
      leading={
        speciesId ? (
          <Bird speciesId={speciesId} size={ICON_SIZE} />
        ) : (
          <IconBadge symbol={moduleIcons.focus} color={moduleColors.focus} size={ICON_SIZE} />
        )
      }
      onPress={isInProgress ? undefined : onPress}
    />
  );
}
