import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/buttons/Chip';
import { ListHeading } from '@/components/ui/lists/ListHeading';
import { icons } from '@/constants/icons';
import type { SetSummary } from '@/db/library/library-summary';
import type { CardSelection } from '@/hooks/library/use-card-selection';

type Props = { set: SetSummary; selection: CardSelection };

export function CardListHeading({ set, selection }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <ListHeading title={t('common.cardCount', { count: set.cardCount })}>
      {selection.selectedIds === null && (
        <>
          <Chip label={t('setDetail.select')} onPress={selection.selectNone} />
          <Chip
            label={t('setDetail.add')}
            aria-label={t('setDetail.addCard')}
            symbol={icons.add}
            onPress={() => router.navigate({ pathname: '/cards/new', params: { setId: set.id } })}
          />
        </>
      )}
    </ListHeading>
  );
}
