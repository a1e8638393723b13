import type { ComponentProps, ReactNode } from 'react';

import { SessionHeader } from '@/components/ui/layout/SessionHeader';
import type { CardSet } from '@/db/schema/library';
import { useGoBack } from '@/hooks/navigation/use-go-back';

type Props = Omit<ComponentProps<typeof SessionHeader>, 'title' | 'onClose'> & { set: CardSet };

export function StudyHeader({ set, ...headerProps }: Props): ReactNode {
  const goBack = useGoBack({ pathname: '/sets/[setId]', params: { setId: set.id } });
  return <SessionHeader title={set.name} onClose={goBack} {...headerProps} />;
}
