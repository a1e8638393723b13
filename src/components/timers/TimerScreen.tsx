import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/ui/layout/Header';
import { Screen } from '@/components/ui/layout/Screen';
import { ScrollContent } from '@/components/ui/layout/ScrollContent';
import type { SessionTimerKind } from '@/lib/timer/timer-preferences';

type Props = {
  timerKind: SessionTimerKind;
  headerAction?: ReactNode;
  footer: ReactNode;
  children: ReactNode;
};

/** The frame of a timer's setup and result. */
export function TimerScreen({ timerKind, headerAction, footer, children }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      header={<Header title={t(`common.modules.${timerKind}`)}>{headerAction}</Header>}
      footer={footer}
    >
      <ScrollContent>{children}</ScrollContent>
    </Screen>
  );
}
