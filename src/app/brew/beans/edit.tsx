import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { BeanEditor } from '@/components/brew/beans/BeanEditor';
import { ProGuard } from '@/components/pro/ProGuard';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { findBean } from '@/db/brew/beans';
import { useRouteRecord } from '@/hooks/brew/use-route-record';

/** Edits the bean `beanId`, or a new one without that parameter. */
export default function BeanEditorRoute(): ReactNode {
  const { beanId = '' } = useLocalSearchParams();
  const bean = useRouteRecord(findBean, String(beanId));
  if (beanId && !bean) return <NotFoundScreen />;

  return (
    <ProGuard reason="brew">
      <BeanEditor key={bean?.id} bean={bean} />
    </ProGuard>
  );
}
