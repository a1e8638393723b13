import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DeferredContent } from '@/components/ui/layout/DeferredContent';
import { ScrollContent } from '@/components/ui/layout/ScrollContent';
import { spacing } from '@/constants/theme';
import type { NotesInput } from '@/hooks/import/use-notes-input';
import type { TypingLayout } from '@/hooks/import/use-typing-layout';

import { FormatGuide } from './FormatGuide';
import { ImportToolbar, type ImportView } from './ImportToolbar';
import { NotesField } from './NotesField';
import { PreviewList } from './preview/PreviewList';

type Props = {
  input: NotesInput;
  layout: TypingLayout;
  hasText: boolean;
  view: ImportView;
  onChangeView: (view: ImportView) => void;
};

/** Shares the height between the toolbar, the text box and the cards. */
export function ImportBody({ input, layout, hasText, view, onChangeView }: Props): ReactNode {
  const { hasToolbar, hasPreview, measureBody, setIsTyping } = layout;

  return (
    <View style={styles.body} onLayout={measureBody}>
      <View style={!hasToolbar && styles.hidden}>
        <ImportToolbar view={view} onChangeView={onChangeView} />
      </View>
      {view === 'notes' && <NotesField onChangeText={input.editText} onChangeFocus={setIsTyping} />}
      <View style={[styles.preview, !hasPreview && styles.hidden]}>
        {hasText ? (
          <PreviewList isFiltered={view === 'flagged'} />
        ) : (
          <DeferredContent>
            <ScrollContent>
              <FormatGuide onLoadExample={input.loadExample} onPickFile={input.pickFile} />
            </ScrollContent>
          </DeferredContent>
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
