import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StudyScreen } from '@/components/study/StudyScreen';
import type { Database } from '@/db/database';
import { listHardestCards } from '@/db/stats/hardest-cards';
import { readSelectionBatch, type StudyBatch } from '@/db/study/study-batches';

function readHardestBatch(database: Database): StudyBatch {
  const cardIds = listHardestCards(database).map(({ id }) => id);
  return readSelectionBatch(database, cardIds);
}

export default function HardestCardsRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <StudyScreen
      title={t('stats.hardest.title')}
      selectionLabel={t('stats.hardest.scope')}
      readFirstBatch={readHardestBatch}
    />
  );
}
