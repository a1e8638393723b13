import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/lists/ListRow';
import { ListSection } from '@/components/ui/lists/ListSection';
import { findLastBrewLog } from '@/db/brew/brew-logs';
import { useRepeatBrew } from '@/hooks/brew/use-repeat-brew';
import { useQuery } from '@/hooks/runtime/use-query';
import { formatDose, getMethodName, joinDetails } from '@/i18n/brew-text';

import { BrewerDrawing } from '../drawings/BrewerDrawing';

export function LastBrewRow(): ReactNode {
  const { t } = useTranslation();
  const repeatBrew = useRepeatBrew();
  const log = useQuery(findLastBrewLog);
  if (!log) return null;

  return (
    <ListSection>
      <ListRow
        title={t('brew.brewAgain')}
        subtitle={joinDetails(getMethodName(log.methodId), formatDose(log))}
        leading={<BrewerDrawing methodId={log.methodId} size={48} />}
        onPress={() => repeatBrew(log)}
      />
    </ListSection>
  );
}
