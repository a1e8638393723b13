import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { findLastBrewLog } from '@/db/brew-logs';
import { useQuery } from '@/hooks/use-query';
import { formatDose, joinDetails } from '@/i18n/brew-text';
import { findBrewMethod } from '@/lib/brew/methods';

import { repeatBrew } from '../brew-navigation';
import { BrewerDrawing } from '../drawings/BrewerDrawing';

export function LastBrewRow(): ReactNode {
  const { t } = useTranslation();
  const log = useQuery(findLastBrewLog);
  const method = log && findBrewMethod(log.methodId);
  if (!log || !method) return null;

  return (
    <ListSection>
      <ListRow
        title={t('brew.brewAgain')}
        subtitle={joinDetails(method.name, formatDose(log))}
        leading={<BrewerDrawing methodId={method.id} size={48} />}
        onPress={() => repeatBrew(log)}
      />
    </ListSection>
  );
}
