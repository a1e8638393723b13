import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getFilteredStudyHref, getPracticeExamHref } from '@/components/study/study-links';
import { ActionSheet, type MenuAction } from '@/components/ui/overlays/ActionSheet';
import { icons } from '@/constants/icons';
import type { FolderSummary } from '@/db/library/library-summary';
import { listFolderCardIds } from '@/db/study/card-filters';
import { useQuery } from '@/hooks/runtime/use-query';

type Props = { folder: FolderSummary; editActions: MenuAction[]; onClose: () => void };

/** Lists the ways to study all sets of `folder` above `editActions`. */
export function FolderActionSheet({ folder, editActions, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const weakCount = useQuery(listFolderCardIds, folder.id, 'weak').length;
  const starredCount = useQuery(listFolderCardIds, folder.id, 'starred').length;
  const scope = { folderId: folder.id };

  const studyActions = [
    weakCount > 0 && {
      label: t('library.folder.studyWeak', { count: weakCount }),
      symbol: icons.target,
      onPress: () => router.navigate(getFilteredStudyHref(scope, 'weak')),
    },
    starredCount > 0 && {
      label: t('library.folder.studyStarred', { count: starredCount }),
      symbol: icons.star,
      onPress: () => router.navigate(getFilteredStudyHref(scope, 'starred')),
    },
    folder.cardCount > 0 && {
      label: t('library.folder.practiceExam'),
      symbol: icons.quiz,
      onPress: () => router.navigate(getPracticeExamHref(scope)),
    },
  ].filter((action) => action !== false);

  return (
    <ActionSheet
      title={folder.name}
      actions={[...studyActions, ...editActions]}
      onClose={onClose}
    />
  );
}
