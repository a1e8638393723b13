import { useLocalSearchParams } from 'expo-router';
import { useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { EmptySessionScreen } from '@/components/study/EmptySessionScreen';
import { StudySetGuard } from '@/components/study/StudySetGuard';
import { findCard } from '@/db/cards/cards';
import type { Database } from '@/db/database';
import type { CardSet } from '@/db/schema/library';
import { readStudyChunk } from '@/db/study/study-chunks';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { buildPassage, type Passage } from '@/lib/memorization/passage';

/** Route parameters. Without either, the passage is the set's resume chunk. */
type PassageScope = { cardId?: string; chunkIndex?: string };

export type PassageScreenProps = { set: CardSet; scope: PassageScope; passage: Passage };

type Props = { PassageScreen: ComponentType<PassageScreenProps> };

function readPassage(
  database: Database,
  set: CardSet,
  { cardId, chunkIndex }: PassageScope,
): Passage | undefined {
  if (cardId === undefined)
    return buildPassage(readStudyChunk(database, set, Number(chunkIndex)).cards);
  const card = findCard(database, String(cardId));
  return card?.setId === set.id ? buildPassage([card]) : undefined;
}

function LoadedPassage({
  PassageScreen,
  set,
  scope,
}: Props & Omit<PassageScreenProps, 'passage'>): ReactNode {
  const { t } = useTranslation();
  const { database } = useRuntime();
  const [passage] = useState(() => readPassage(database, set, scope));

  if (!passage) return <NotFoundScreen />;
  if (passage.words.length === 0) {
    return (
      <EmptySessionScreen
        set={set}
        title={t('memorize.empty.title')}
        message={t('memorize.empty.message')}
      />
    );
  }
  return <PassageScreen set={set} scope={scope} passage={passage} />;
}

/** Reads the passage that the route's parameters name, once, and renders `PassageScreen` on it. */
export function PassageLoader({ PassageScreen }: Props): ReactNode {
  const { setId, ...scope } = useLocalSearchParams<{ setId: string } & PassageScope>();
  return (
    <StudySetGuard key={`${setId}/${scope.chunkIndex}/${scope.cardId}`} setId={setId}>
      {(set) => <LoadedPassage PassageScreen={PassageScreen} set={set} scope={scope} />}
    </StudySetGuard>
  );
}
