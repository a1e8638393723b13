import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { IconButton } from '@/components/ui/buttons/IconButton';
import { Header } from '@/components/ui/layout/Header';
import { Screen } from '@/components/ui/layout/Screen';
import { icons } from '@/constants/icons';
import { useImportLifecycle, type ImportLink } from '@/hooks/import/use-import-lifecycle';
import { useDraft } from '@/hooks/import/use-import-stores';
import { useNotesInput } from '@/hooks/import/use-notes-input';
import { useTypingLayout } from '@/hooks/import/use-typing-layout';

import { ImportBody } from './ImportBody';
import { ImportFooter } from './ImportFooter';
import type { ImportView } from './ImportToolbar';
import { NotesInputDialog } from './NotesInputDialog';

type Props = { link: ImportLink };

export function ImportScreen({ link }: Props): ReactNode {
  const { t } = useTranslation();
  const [view, setView] = useState<ImportView>('notes');
  const input = useNotesInput((hasNewText) => setView(hasNewText ? 'cards' : 'notes'));
  const hasText = useDraft(({ notes }) => notes.text !== '');
  const isSummarized = useDraft(({ notes }) => notes.isSummarized);
  const layout = useTypingLayout(view === 'notes' && !isSummarized);
  useImportLifecycle(link, input);

  function openSavedSet(setId: string): void {
    const href = { pathname: '/sets/[setId]', params: { setId } };
    if (setId === link.setId) router.dismissTo(href);
    else router.replace(href);
  }

  return (
    <Screen
      header={
        <Header title={t('importNotes.title')} fallbackHref="/library">
          {hasText && (
            <IconButton
              symbol={icons.eraser}
              label={t('importNotes.clear')}
              onPress={input.clearNotes}
            />
          )}
          <IconButton
            symbol={icons.document}
            label={t('importNotes.openFile')}
            onPress={input.pickFile}
          />
          {!layout.hasToolbar && (
            <IconButton
              symbol={icons.check}
              label={t('importNotes.finishTyping')}
              onPress={Keyboard.dismiss}
            />
          )}
        </Header>
      }
      footer={<ImportFooter hasText={hasText} onPaste={input.pasteText} onSaved={openSavedSet} />}
    >
      <ImportBody
        input={input}
        layout={layout}
        hasText={hasText}
        view={view}
        onChangeView={setView}
      />
      <NotesInputDialog input={input} />
    </Screen>
  );
}
