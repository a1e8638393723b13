import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/ui/layout/Header';
import { Screen } from '@/components/ui/layout/Screen';
import { ScrollContent } from '@/components/ui/layout/ScrollContent';
import type { SessionTimerKind } from '@/lib/timer/timer-preferences';

type Props = { timerKind: SessionTimerKind; footer: ReactNode; children: ReactNode };

/** The frame that the setup, session and result of a timer share. */
export function TimerScreen({ timerKind, footer, children }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t(`common.modules.${timerKind}`)} />} footer={footer}>
      <ScrollContent>{children}</ScrollContent>
    </Screen>
  );
}
