import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/buttons/Chip';
import { ChipGroup } from '@/components/ui/buttons/ChipGroup';
import { IconButton } from '@/components/ui/buttons/IconButton';
import { Header } from '@/components/ui/layout/Header';
import { Screen } from '@/components/ui/layout/Screen';
import { icons } from '@/constants/icons';
import { listBeanMethodIds, listDialInBrews } from '@/db/brew/bean-history';
import type { Bean } from '@/db/schema/brew';
import { useQuery } from '@/hooks/runtime/use-query';
import { getMethodName } from '@/i18n/brew-text';
import { selectBestBrew } from '@/lib/brew/beans/dial-in';
import { BREW_METHOD_IDS } from '@/lib/brew/catalog';

import { openBeanEditor } from '../brew-navigation';
import { BagPanel } from './BagPanel';
import { BeanAdvicePanel } from './BeanAdvicePanel';
import { BrewBeanButton } from './BrewBeanButton';
import { BrewTable } from './BrewTable';

type Props = { bean: Bean };

/** Compares the brews of one method at a time, because grind settings differ between methods. */
export function BeanScreen({ bean }: Props): ReactNode {
  const { t } = useTranslation();
  const methodIds = useQuery(listBeanMethodIds, bean.id);
  const [selectedMethodId, setSelectedMethodId] = useState<string>();
  const methodId =
    methodIds.find((id) => id === selectedMethodId) ?? methodIds[0] ?? BREW_METHOD_IDS[0];
  const history = useQuery(listDialInBrews, bean.id, methodId);

  return (
    <Screen
      header={
        <Header title={bean.name} fallbackHref="/brew/beans">
          <IconButton
            symbol={icons.edit}
            label={t('brew.beans.edit')}
            onPress={() => openBeanEditor(bean.id)}
          />
        </Header>
      }
      footer={<BrewBeanButton beanId={bean.id} history={history} />}
    >
      <BrewTable beanId={bean.id} methodId={methodId} bestLogId={selectBestBrew(history)?.id}>
        <BagPanel bean={bean} doseG={history[0]?.coffeeG} />
        {methodIds.length > 1 && (
          <ChipGroup label={t('brew.beans.brewer')}>
            {methodIds.map((id) => (
              <Chip
                key={id}
                label={getMethodName(id)}
                isSelected={id === methodId}
                onPress={() => setSelectedMethodId(id)}
              />
            ))}
          </ChipGroup>
        )}
        <BeanAdvicePanel history={history} />
      </BrewTable>
    </Screen>
  );
}
