import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScrollContent } from '@/components/ui/layout/ScrollContent';
import { spacing } from '@/constants/theme';
import type { NotesInput } from '@/hooks/import/use-notes-input';

import { FormatGuide } from './FormatGuide';
import { ImportToolbar, type ImportView } from './ImportToolbar';
import { NotesField } from './NotesField';
import { PreviewList } from './preview/PreviewList';

/** Only an open keyboard leaves less. The text box and the live cards then get all of it. */
const MIN_HEIGHT_WITH_TOOLBAR = 330;
const MIN_HEIGHT_WITH_PREVIEW = 170;

type Props = {
  input: NotesInput;
  hasText: boolean;
  view: ImportView;
  onChangeView: (view: ImportView) => void;
};

/** Shares the height between the toolbar, the text box and the cards. */
export function ImportBody({ input, hasText, view, onChangeView }: Props): ReactNode {
  const [height, setHeight] = useState(Infinity);
  const isEditing = view === 'notes';
  const hasToolbar = !isEditing || height >= MIN_HEIGHT_WITH_TOOLBAR;
  const hasPreview = !isEditing || height >= MIN_HEIGHT_WITH_PREVIEW;

  return (
    <View style={styles.body} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      <View style={!hasToolbar && styles.hidden}>
        <ImportToolbar view={view} onChangeView={onChangeView} />
      </View>
      {isEditing && <NotesField onChangeText={input.editText} />}
      <View style={[styles.preview, !hasPreview && styles.hidden]}>
        {hasText ? (
          <PreviewList isFiltered={view === 'flagged'} />
        ) : (
          <ScrollContent>
            <FormatGuide onLoadExample={input.loadExample} onPickFile={input.pickFile} />
          </ScrollContent>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: spacing.xs },
  preview: { flex: 4 },
  hidden: { display: 'none' },
});
