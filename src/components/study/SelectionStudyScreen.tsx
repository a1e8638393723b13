import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { findCardScope } from '@/db/library/card-scope';
import { findSet } from '@/db/library/sets';
import {
  readFirstSelectionBatch,
  readResumedSelectionBatch,
  type SelectionResumePoint,
} from '@/db/study/study-selections';
import { useQuery } from '@/hooks/runtime/use-query';
import type { StudySelection } from '@/lib/study/study-selection';

import { StudyScreen } from './StudyScreen';

type Props = { selection: StudySelection; resumePoint?: SelectionResumePoint };

/** Studies `selection` from its start, or from `resumePoint`. */
export function SelectionStudyScreen({ selection, resumePoint }: Props): ReactNode {
  const { t } = useTranslation();
  const scope = useQuery(findCardScope, selection.scopeId);
  const set = useQuery(findSet, selection.scopeId);
  if (!scope) return <NotFoundScreen />;

  return (
    <StudyScreen
      title={scope.name}
      set={set}
      selectionLabel={t(`study.selection.${selection.kind}`)}
      readFirstBatch={(database) =>
        resumePoint
          ? readResumedSelectionBatch(database, resumePoint)
          : readFirstSelectionBatch(database, selection)
      }
    />
  );
}
