import { useDeferredValue, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View, type FlatList } from 'react-native';

import { FormatOptions } from '@/components/import/options/FormatOptions';
import { RowSurface } from '@/components/ui/lists/RowSurface';
import { VirtualList } from '@/components/ui/lists/VirtualList';
import { spacing } from '@/constants/theme';
import { useInclusionPredicate, usePreview } from '@/hooks/import/use-import-stores';
import { useScrollToEdit } from '@/hooks/import/use-scroll-to-edit';
import type { Entry, SkippedSource } from '@/lib/import/draft/preview';

import { EntryMenu } from './EntryMenu';
import { EntryRow } from './EntryRow';
import { GroupCaption } from './GroupCaption';
import { PreviewNotices } from './PreviewNotices';
import { SkippedLineRow } from './SkippedLineRow';

type Item = Entry | SkippedSource;

type Props = { isFiltered: boolean };

/** The cards grouped by topic, then the skipped lines. `isFiltered` hides cards without a flag. */
export function PreviewList({ isFiltered }: Props): ReactNode {
  const { t } = useTranslation();
  // A deferred render of the rows gives way to keystrokes.
  const { entries, skippedSources } = useDeferredValue(usePreview());
  const isIncluded = useInclusionPredicate();
  const listRef = useRef<FlatList<Item>>(null);
  const [menuEntryKey, setMenuEntryKey] = useState<string | null>(null);

  const flaggedEntries = entries.filter(({ flag }) => flag !== null);
  const hasFlaggedItems = flaggedEntries.length + skippedSources.length > 0;
  const visibleEntries = isFiltered && hasFlaggedItems ? flaggedEntries : entries;
  const items = [...visibleEntries, ...skippedSources];
  useScrollToEdit(listRef, visibleEntries);

  const skippedCaption = t('importNotes.skipped.count', { count: skippedSources.length });
  function getCaption(item: Item | undefined): string | undefined {
    if (!item) return undefined;
    return item.kind === 'entry' ? (item.note.topic ?? '') : skippedCaption;
  }

  function renderItem({ item, index }: { item: Item; index: number }): ReactElement {
    const caption = getCaption(item);
    const isFirst = caption !== getCaption(items[index - 1]);
    const isLast = caption !== getCaption(items[index + 1]);
    return (
      <View style={isFirst && index > 0 && (caption ? styles.captionedGroup : styles.group)}>
        {isFirst && caption ? <GroupCaption caption={caption} /> : null}
        <RowSurface isFirst={isFirst} isLast={isLast}>
          {item.kind === 'entry' ? (
            <EntryRow entry={item} isIncluded={isIncluded(item)} onOpenMenu={setMenuEntryKey} />
          ) : (
            <SkippedLineRow source={item} />
          )}
        </RowSurface>
      </View>
    );
  }

  return (
    <>
      <VirtualList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        tabIndex={0}
        ListHeaderComponent={
          <>
            <FormatOptions />
            <PreviewNotices />
          </>
        }
        onScrollBeginDrag={Keyboard.dismiss}
        onScrollToIndexFailed={({ index, averageItemLength }) =>
          listRef.current?.scrollToOffset({ offset: index * averageItemLength })
        }
      />
      {menuEntryKey !== null && (
        <EntryMenu entryKey={menuEntryKey} onClose={() => setMenuEntryKey(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  group: { marginTop: spacing.md },
  captionedGroup: { marginTop: spacing.sm },
});
