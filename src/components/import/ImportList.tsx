import { useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View, type FlatList } from 'react-native';

import { VirtualList } from '@/components/ui/lists/VirtualList';
import { spacing } from '@/constants/theme';
import type { ImportDraft } from '@/hooks/import/use-import-draft';
import type { PreviewCard } from '@/lib/import/draft/preview';

import { ImportOptions } from './ImportOptions';
import { NotesField } from './NotesField';
import { PreviewHeading } from './PreviewHeading';
import { PreviewNotice } from './PreviewNotice';
import { PreviewRow } from './PreviewRow';

type Props = { draft: ImportDraft };

/** The scrolling body of the screen: the notes and their options above the previewed cards. */
export function ImportList({ draft }: Props): ReactNode {
  const { input, preview } = draft;
  const listRef = useRef<FlatList<PreviewCard>>(null);
  const [maxFieldHeight, setMaxFieldHeight] = useState<number>();

  return (
    <VirtualList
      ref={listRef}
      data={preview.cards}
      // Android's default would detach the focused text box when it scrolls out of view.
      removeClippedSubviews={false}
      onScrollBeginDrag={Keyboard.dismiss}
      onLayout={(event) => setMaxFieldHeight(event.nativeEvent.layout.height - spacing.xs)}
      ListHeaderComponent={
        <View style={styles.header}>
          <View onFocus={() => listRef.current?.scrollToOffset({ offset: 0 })}>
            <NotesField input={input} isParsing={preview.isStale} maxHeight={maxFieldHeight} />
          </View>
          <ImportOptions draft={draft} />
          <PreviewNotice draft={draft} />
          <PreviewHeading preview={preview} />
        </View>
      }
      renderItem={({ item, index }) => (
        <PreviewRow
          card={item}
          isFirst={index === 0}
          isLast={index === preview.cards.length - 1}
          isIncluded={!preview.excludedKeys.has(item.key)}
          isDuplicate={preview.duplicateKeys.has(item.key)}
          onToggle={preview.toggleCard}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md, paddingBottom: spacing.md } });
