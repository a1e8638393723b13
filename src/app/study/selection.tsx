import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { StudyScreen } from '@/components/study/StudyScreen';
import type { Database } from '@/db/database';
import { findFolder } from '@/db/library/folders';
import { findSet } from '@/db/library/sets';
import { listFolderCardIds, listSetCardIds } from '@/db/study/card-filters';
import { readSelectionBatch } from '@/db/study/study-batches';
import { useQuery } from '@/hooks/runtime/use-query';

const FILTERS = ['weak', 'starred', 'new', 'learning', 'known'] as const;

type Parameters = { setId?: string; folderId?: string; filter?: string; cardIds?: string };

/** Studies the cards of a set or a folder that match `filter`, or the comma-separated `cardIds`. */
export default function StudySelectionRoute(): ReactNode {
  const { t } = useTranslation();
  const parameters = useLocalSearchParams<Parameters>();
  const set = useQuery(findSet, String(parameters.setId));
  const folder = useQuery(findFolder, String(parameters.folderId));
  const filter = FILTERS.find((candidate) => candidate === parameters.filter);
  const scope = set ?? folder;
  if (!scope) return <NotFoundScreen />;

  const listCardIds = (database: Database): string[] => {
    if (!filter) return [...new Set(String(parameters.cardIds).split(','))];
    return set
      ? listSetCardIds(database, set.id, filter)
      : listFolderCardIds(database, scope.id, filter);
  };

  return (
    <StudyScreen
      key={JSON.stringify(parameters)}
      title={scope.name}
      set={set}
      selectionLabel={t(`study.selection.${filter ?? 'missed'}`)}
      readFirstBatch={(database) => readSelectionBatch(database, listCardIds(database), set)}
    />
  );
}
