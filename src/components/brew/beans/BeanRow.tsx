import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/lists/ListRow';
import { colors, moduleColors } from '@/constants/theme';
import { sumUsedCoffeeG } from '@/db/brew/beans';
import type { Bean } from '@/db/schema/brew';
import { useQuery, useTodayKey } from '@/hooks/runtime/use-query';
import { useViewport } from '@/hooks/ui/use-viewport';
import { formatRemainingCoffee, formatRoastAge, joinDetails } from '@/i18n/brew-text';
import { getRemainingG } from '@/lib/brew/beans/bag';

import { BAG_ARTWORK } from '../drawings/artwork';
import { LineDrawing } from '../drawings/LineDrawing';

type Props = { bean: Bean };

export function BeanRow({ bean: { id, name, roaster, roastDate, bagWeightG } }: Props): ReactNode {
  const todayKey = useTodayKey();
  const { isCompact, isLargeText } = useViewport();
  const usedG = useQuery(sumUsedCoffeeG, id);
  const remainingG = bagWeightG === null ? null : getRemainingG(bagWeightG, usedG);
  const color = remainingG === 0 ? colors.textTertiary : moduleColors.brew;
  const lines = [
    joinDetails(roaster, remainingG === null ? null : formatRemainingCoffee(remainingG)),
    roastDate && formatRoastAge(roastDate, todayKey),
  ];

  return (
    <ListRow
      title={name}
      subtitle={lines.filter(Boolean).join('\n')}
      maxLineCount={3}
      leading={
        !isCompact && !isLargeText && <LineDrawing artwork={BAG_ARTWORK} size={52} color={color} />
      }
      onPress={() => router.navigate({ pathname: '/brew/beans/[beanId]', params: { beanId: id } })}
    />
  );
}
