import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/content/Text';

import { tableStyles } from './table-styles';

const COLUMNS = ['day', 'grind', 'time', 'taste'] as const;
const MERGED_COLUMNS = ['grindAndDay', 'time', 'taste'] as const;

type Props = { hasGrindColumn: boolean };

/** Hidden from screen readers, because the label of each row is complete. */
export function BrewTableHeader({ hasGrindColumn }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={tableStyles.row}>
      {(hasGrindColumn ? COLUMNS : MERGED_COLUMNS).map((column) => (
        <Text key={column} variant="label" numberOfLines={1} style={tableStyles[column]}>
          {t(`brew.beans.columns.${column}`)}
        </Text>
      ))}
      <View style={tableStyles.rating} />
    </View>
  );
}
