import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/buttons/Button';
import { ChoiceSheet } from '@/components/ui/overlays/ChoiceSheet';
import { reorderFolder } from '@/db/library/folders';
import type { FolderSummary } from '@/db/library/library-summary';
import { reorderSet } from '@/db/library/sets';
import { useRuntime } from '@/hooks/runtime/use-runtime';

import { ReorderBar } from './ReorderBar';

/** The folder or set that is selected when the sheet opens. */
export type ReorderTarget = { kind: 'folder' | 'set'; id: string };

type Props = { folders: FolderSummary[]; target: ReorderTarget; onClose: () => void };

/** Reorders the folders, or the sets of one folder. */
export function ReorderSheet({ folders, target, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { commit } = useRuntime();
  const [selectedId, setSelectedId] = useState(target.id);
  const parentFolder = folders.find(({ sets }) => sets.some(({ id }) => id === target.id));
  const items = target.kind === 'folder' ? folders : (parentFolder?.sets ?? []);
  const reorderItem = target.kind === 'folder' ? reorderFolder : reorderSet;

  return (
    <ChoiceSheet
      title={t(`library.${target.kind}.reorder`)}
      choices={items.map(({ id, name }) => ({ id, title: name }))}
      selectedId={selectedId}
      onSelect={setSelectedId}
      onClose={onClose}
    >
      <ReorderBar
        onReorder={(direction) =>
          commit((transaction) => reorderItem(transaction, selectedId, direction))
        }
      />
      <Button label={t('common.done')} onPress={onClose} />
    </ChoiceSheet>
  );
}
