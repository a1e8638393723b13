import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/buttons/Button';
import { Text } from '@/components/ui/content/Text';
import { BlurSurface } from '@/components/ui/layout/BlurSurface';
import { Screen } from '@/components/ui/layout/Screen';
import { sizes, spacing } from '@/constants/theme';
import { findFocusSession } from '@/db/focus/focus-sessions';
import { useWeekBirds } from '@/hooks/focus/use-week-birds';
import { useQuery, useTodayKey } from '@/hooks/runtime/use-query';
import { useFocusStore } from '@/hooks/timers/use-timer-stores';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { useViewport } from '@/hooks/ui/use-viewport';
import { describeDuration, describePhaseEnd } from '@/i18n/timer-text';
import { getRoundId } from '@/lib/focus/focus-plan';
import { hasRoundsLeft, type FocusSession } from '@/lib/focus/focus-session';
import { sumSeconds } from '@/lib/timer/seconds-by-day';

import { BirdBranches } from './birds/BirdBranches';
import { CompletionControls } from './CompletionControls';
import { FocusHeader } from './FocusHeader';
import { RoundProgress } from './RoundProgress';
import { TodayPanel } from './TodayPanel';

type Props = { session: FocusSession };

/** The end of a round or of a break, with the week's birds. */
export function FocusCompletion({ session }: Props): ReactNode {
  const { t } = useTranslation();
  const { width, contentWidth, isCompact, isTablet } = useViewport();
  const todayKey = useTodayKey();
  const endFocus = useFocusStore((state) => state.endFocus);
  const isRound = session.kind === 'round';
  const roundId = getRoundId(session.plan, session.roundNumber);
  const secondsByDay = useQuery(findFocusSession, roundId)?.secondsByDay ?? {};
  const earlierSec = sumSeconds(secondsByDay) - (secondsByDay[todayKey] ?? 0);
  const { birds } = useWeekBirds(Object.keys(secondsByDay).at(-1) ?? todayKey);
  const newBird = isRound ? birds.find(({ id }) => id === roundId) : undefined;
  const title = describePhaseEnd(session.plan, session);
  useAnnouncement(title);

  const branches = (
    <BirdBranches
      birds={birds}
      width={isTablet ? contentWidth : width}
      minRowLength={isCompact ? 4 : 3}
      newBirdId={newBird?.id}
    />
  );
  return (
    <Screen
      header={<FocusHeader label={session.plan.label} />}
      footer={<CompletionControls session={session} />}
    >
      {/* `ScrollContent` has margins, but the branches grow from the edges of a phone's screen. */}
      <ScrollView indicatorStyle="white" contentContainerStyle={styles.content}>
        {isTablet ? <BlurSurface style={styles.branchPanel}>{branches}</BlurSurface> : branches}
        <View style={styles.section}>
          <Text role="heading" variant="title" isCentered>
            {title}
          </Text>
          <Text variant="secondary" isCentered>
            {newBird
              ? t('focus.birds.arrival', {
                  species: t(`focus.birds.species.${newBird.speciesId}`),
                  count: birds.length,
                })
              : t('focus.row.breakEnded')}
          </Text>
          <RoundProgress session={session} />
        </View>
        <View style={styles.section}>
          <TodayPanel
            footnote={
              isRound && earlierSec > 0
                ? t('focus.completion.earlierDay', { duration: describeDuration(earlierSec) })
                : undefined
            }
          />
          {isRound && (
            <Button
              variant="text"
              label={t(hasRoundsLeft(session) ? 'focus.endSession' : 'focus.completion.repeat')}
              onPress={endFocus}
            />
          )}
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl },
  branchPanel: { marginHorizontal: sizes.screenMargin, paddingVertical: spacing.xl },
  section: { paddingHorizontal: sizes.screenMargin, gap: spacing.xs },
});
