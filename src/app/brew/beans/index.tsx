import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BeanRow } from '@/components/brew/beans/BeanRow';
import { openBeanEditor } from '@/components/brew/brew-navigation';
import { BAG_ARTWORK } from '@/components/brew/drawings/artwork';
import { LineDrawing } from '@/components/brew/drawings/LineDrawing';
import { ProGuard } from '@/components/pro/ProGuard';
import { Button } from '@/components/ui/buttons/Button';
import { IconButton } from '@/components/ui/buttons/IconButton';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { Header } from '@/components/ui/layout/Header';
import { Screen } from '@/components/ui/layout/Screen';
import { RowSurface } from '@/components/ui/lists/RowSurface';
import { VirtualList } from '@/components/ui/lists/VirtualList';
import { icons } from '@/constants/icons';
import { listBeans } from '@/db/brew/beans';
import { useQuery } from '@/hooks/runtime/use-query';

export default function BeanListRoute(): ReactNode {
  const { t } = useTranslation();
  const beans = useQuery(listBeans);

  return (
    <ProGuard reason="brew">
      <Screen
        header={
          <Header title={t('brew.beans.title')} fallbackHref="/brew">
            {beans.length > 0 && (
              <IconButton
                symbol={icons.add}
                label={t('brew.beans.add')}
                onPress={() => openBeanEditor()}
              />
            )}
          </Header>
        }
      >
        <VirtualList
          data={beans}
          renderItem={({ item: bean, index }) => (
            <RowSurface isFirst={index === 0} isLast={index === beans.length - 1}>
              <BeanRow bean={bean} />
            </RowSurface>
          )}
          ListEmptyComponent={
            <EmptyState
              title={t('brew.beans.empty.title')}
              message={t('brew.beans.empty.message')}
              illustration={<LineDrawing artwork={BAG_ARTWORK} size={64} />}
            >
              <Button label={t('brew.beans.add')} onPress={() => openBeanEditor()} />
            </EmptyState>
          }
        />
      </Screen>
    </ProGuard>
  );
}
