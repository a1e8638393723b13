import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { icons } from '@/constants/icons';
import { moduleColors, spacing } from '@/constants/theme';
import type { FolderSummary } from '@/db/library/library-summary';

import { FolderName } from './FolderName';

type Props = {
  folder: FolderSummary;
  dueCount: number;
  isFirst: boolean;
  /** The menu button. */
  children: ReactNode;
};

export function FolderHeading({ folder, dueCount, isFirst, children }: Props): ReactNode {
  const { t } = useTranslation();
  const counts: string[] = [t('common.cardCount', { count: folder.cardCount })];
  if (dueCount > 0) counts.push(t('library.dueCount', { count: dueCount }));

  return (
    <View style={[styles.heading, !isFirst && styles.separated]}>
      <Icon symbol={icons.folder} size={20} color={moduleColors.study} />
      <View style={styles.labels}>
        <FolderName name={folder.name} />
        <Text variant="caption">{counts.join(' · ')}</Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xs,
    paddingBottom: spacing.xxs,
  },
  separated: { paddingTop: spacing.md },
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingLeft: spacing.sm,
    paddingVertical: spacing.xs,
  },
});
