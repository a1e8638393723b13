import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListSection } from '@/components/ui/lists/ListSection';
import { useBrewPreferences } from '@/hooks/brew/use-brew-preferences';
import type { TeaSelection } from '@/hooks/brew/use-tea-selection';
import { getDefaultTeaProfile, TEA_TYPES } from '@/lib/brew/tea';

import { TeaRow } from './TeaRow';

type Props = { selection: TeaSelection };

export function TeaList({ selection }: Props): ReactNode {
  const { t } = useTranslation();
  const [{ teaStyle }] = useBrewPreferences();
  const { customTeas, customTea, profile } = selection;

  return (
    <>
      {customTeas.length > 0 && (
        <ListSection title={t('brew.tea.customTeas')}>
          {customTeas.map((tea) => (
            <TeaRow
              key={tea.id}
              name={tea.name}
              profile={tea}
              isSelected={tea.id === customTea?.id}
              onPress={() => selection.selectCustomTea(tea.id)}
            />
          ))}
        </ListSection>
      )}
      <ListSection title={t('brew.tea.allTeas')}>
        {TEA_TYPES.map(({ id, name }) => (
          <TeaRow
            key={id}
            name={name}
            profile={getDefaultTeaProfile(id, teaStyle)}
            isSelected={!customTea && id === profile.teaId}
            onPress={() => selection.selectType(id)}
          />
        ))}
      </ListSection>
    </>
  );
}
