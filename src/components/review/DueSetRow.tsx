import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/content/Badge';
import { ListRow } from '@/components/ui/lists/ListRow';
import { moduleColors } from '@/constants/theme';
import type { DueSet } from '@/db/review/review-forecast';

type Props = { dueSet: DueSet };

export function DueSetRow({ dueSet }: Props): ReactNode {
  const { t } = useTranslation();
  const { id: setId, name, folderName, dueCount } = dueSet;
  const dueLabel = t('review.calendar.setDueCount', { count: dueCount });

  return (
    <ListRow
      aria-label={[name, folderName, dueLabel].join(', ')}
      title={name}
      subtitle={folderName}
      maxLineCount={2}
      trailing={<Badge label={dueLabel} color={moduleColors.study} />}
      onPress={() => router.navigate({ pathname: '/sets/[setId]', params: { setId } })}
    />
  );
}
