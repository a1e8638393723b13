import { useLocalSearchParams } from 'expo-router';
import { useState, type ComponentType, type ReactNode } from 'react';

import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { StudyHeader } from '@/components/study/StudyHeader';
import { StudySetGuard } from '@/components/study/StudySetGuard';
import { Screen } from '@/components/ui/layout/Screen';
import { ScrollContent } from '@/components/ui/layout/ScrollContent';
import { findPassageCardIds } from '@/db/memorization/passage-cards';
import type { CardSet } from '@/db/schema/library';
import { usePassageSession } from '@/hooks/memorization/use-passage-session';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import type { PassageState } from '@/stores/memorization/passage-store';

import { NoWordsState } from './NoWordsState';
import type { PassageParams } from './passage-links';

export type PassageScreenProps = { set: CardSet; params: PassageParams; session: PassageState };

type Props = { PassageScreen: ComponentType<PassageScreenProps> };

function LoadedPassage({
  PassageScreen,
  set,
  params,
}: Props & Omit<PassageScreenProps, 'session'>): ReactNode {
  const { database } = useRuntime();
  const [cardIds] = useState(() => findPassageCardIds(database, set, params));
  const session = usePassageSession(set, cardIds ?? [], params.stage);

  if (!cardIds) return <NotFoundScreen />;
  if (session.passage.words.length === 0) {
    return (
      <Screen header={<StudyHeader set={set} />}>
        <ScrollContent>
          <NoWordsState setId={set.id} />
        </ScrollContent>
      </Screen>
    );
  }
  return <PassageScreen set={set} params={params} session={session} />;
}

/** Starts a session on the passage that the route's parameters name, and renders `PassageScreen`. */
export function PassageLoader({ PassageScreen }: Props): ReactNode {
  const params = useLocalSearchParams<PassageParams>();
  return (
    <StudySetGuard key={JSON.stringify(params)} setId={params.setId}>
      {(set) => <LoadedPassage PassageScreen={PassageScreen} set={set} params={params} />}
    </StudySetGuard>
  );
}
