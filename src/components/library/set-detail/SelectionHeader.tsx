import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/buttons/Chip';
import { SessionHeader } from '@/components/ui/layout/SessionHeader';
import type { CardSelection } from '@/hooks/library/use-card-selection';

type Props = { selection: CardSelection; cardCount: number };

export function SelectionHeader({ selection, cardCount }: Props): ReactNode {
  const { t } = useTranslation();
  const selectedCount = selection.selectedIds?.size ?? 0;
  return (
    <SessionHeader
      title={t('setDetail.selection.count', { count: selectedCount })}
      onClose={selection.endSelection}
    >
      {selectedCount === cardCount ? (
        <Chip label={t('setDetail.selection.selectNone')} onPress={selection.selectNone} />
      ) : (
        <Chip label={t('setDetail.selection.selectAll')} onPress={selection.selectAll} />
      )}
    </SessionHeader>
  );
}
