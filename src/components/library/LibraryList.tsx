import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListRow } from '@/components/ui/lists/ListRow';
import { RowSurface } from '@/components/ui/lists/RowSurface';
import { VirtualList } from '@/components/ui/lists/VirtualList';
import { colors, spacing } from '@/constants/theme';
import {
  listFolderSummaries,
  type FolderSummary,
  type SetSummary,
} from '@/db/library/library-summary';
import { countDueCardsBySet } from '@/db/review/due-counts';
import { useIsPro } from '@/hooks/pro/use-pro';
import { useNow, useQuery, useTodayKey } from '@/hooks/runtime/use-query';

import { FolderHeading } from './FolderHeading';
import { FolderMenuButton } from './FolderMenuButton';
import { LibraryLinks } from './LibraryLinks';
import { ReorderSheet, type ReorderTarget } from './ReorderSheet';
import { SetRow } from './SetRow';

type LibraryItem =
  | { kind: 'heading' | 'placeholder'; key: string; folder: FolderSummary }
  | { kind: 'set'; key: string; set: SetSummary; isFirst: boolean; isLast: boolean };

function buildFolderItems(folder: FolderSummary): LibraryItem[] {
  const heading: LibraryItem = { kind: 'heading', key: `heading-${folder.id}`, folder };
  if (folder.sets.length === 0)
    return [heading, { kind: 'placeholder', key: `placeholder-${folder.id}`, folder }];

  const lastIndex = folder.sets.length - 1;
  const setItems = folder.sets.map((set, index): LibraryItem => ({
    kind: 'set',
    key: set.id,
    set,
    isFirst: index === 0,
    isLast: index === lastIndex,
  }));
  return [heading, ...setItems];
}

type Props = { banners: ReactElement };

export function LibraryList({ banners }: Props): ReactNode {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const todayKey = useTodayKey();
  const folders = useQuery(listFolderSummaries);
  const dueCounts = useQuery(countDueCardsBySet, useNow());
  // Reordering can unmount the row that started it, so the list owns that sheet.
  const [reorderTarget, setReorderTarget] = useState<ReorderTarget | null>(null);

  function getDueCount(set: SetSummary): number {
    return isPro ? (dueCounts.get(set.id) ?? 0) : 0;
  }

  function renderItem(item: LibraryItem, index: number): ReactElement {
    switch (item.kind) {
      case 'heading':
        return (
          <FolderHeading
            folder={item.folder}
            dueCount={item.folder.sets.reduce((total, set) => total + getDueCount(set), 0)}
            isFirst={index === 0}
          >
            <FolderMenuButton
              folder={item.folder}
              isOnlyFolder={folders.length === 1}
              onReorder={setReorderTarget}
            />
          </FolderHeading>
        );
      case 'set':
        return (
          <RowSurface isFirst={item.isFirst} isLast={item.isLast}>
            <SetRow
              set={item.set}
              dueCount={getDueCount(item.set)}
              todayKey={todayKey}
              onReorder={item.isFirst && item.isLast ? undefined : setReorderTarget}
            />
          </RowSurface>
        );
      case 'placeholder':
        return (
          <RowSurface isFirst isLast>
            <ListRow
              title={t('library.folder.emptyTitle')}
              subtitle={t('library.folder.emptyMessage')}
              titleColor={colors.textSecondary}
              onPress={() =>
                router.navigate({ pathname: '/import', params: { folderId: item.folder.id } })
              }
            />
          </RowSurface>
        );
    }
  }

  return (
    <>
      <VirtualList
        data={folders.flatMap(buildFolderItems)}
        renderItem={({ item, index }) => renderItem(item, index)}
        // Each row queries its own progress.
        maxToRenderPerBatch={4}
        ListHeaderComponent={banners}
        ListFooterComponent={<LibraryLinks isLibraryEmpty={false} />}
        ListFooterComponentStyle={styles.links}
      />
      {reorderTarget && (
        <ReorderSheet
          folders={folders}
          target={reorderTarget}
          onClose={() => setReorderTarget(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ links: { paddingTop: spacing.xxl } });
