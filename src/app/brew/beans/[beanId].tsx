import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { BeanScreen } from '@/components/brew/beans/BeanScreen';
import { ProGuard } from '@/components/pro/ProGuard';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { findBean } from '@/db/brew/beans';
import { useQuery } from '@/hooks/runtime/use-query';

export default function BeanRoute(): ReactNode {
  const bean = useQuery(findBean, String(useLocalSearchParams().beanId));
  return (
    <ProGuard reason="brew">
      {bean ? <BeanScreen key={bean.id} bean={bean} /> : <NotFoundScreen />}
    </ProGuard>
  );
}
