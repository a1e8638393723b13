import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TimerScreen } from '@/components/timers/TimerScreen';
import { Button } from '@/components/ui/buttons/Button';
import { ButtonRow } from '@/components/ui/buttons/ButtonRow';
import { Icon } from '@/components/ui/content/Icon';
import { MetricPanel } from '@/components/ui/content/MetricPanel';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { moduleIcons } from '@/constants/icons';
import { moduleColors } from '@/constants/theme';
import { useGoBack } from '@/hooks/navigation/use-go-back';
import { usePacerStore } from '@/hooks/timers/use-timer-stores';
import { formatElapsed } from '@/lib/time/format-duration';
import { SECOND_MS } from '@/lib/time/units';
import { getActualMsPerPage, type ReadingResult } from '@/lib/timer/reading-result';

import { ActualPacePanel } from './ActualPacePanel';
import { PageDialog } from './PageDialog';

type Props = { result: ReadingResult };

export function PacerSummary({ result }: Props): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { actualPage, cues, durationSec, expectedPage, startPage } = result;
  const dismissResult = usePacerStore((state) => state.dismissResult);
  const [isPageDialogOpen, setIsPageDialogOpen] = useState(actualPage === null);
  const actualMsPerPage = getActualMsPerPage(result);
  const pageCount = (actualPage ?? startPage) - startPage;
  // Leaving by any route dismisses the result, so that the next visit opens the setup.
  useEffect(() => dismissResult, [dismissResult]);

  return (
    <TimerScreen
      timerKind="pacer"
      footer={
        <ButtonRow>
          <Button
            label={t('pacer.summary.changePage')}
            variant="secondary"
            onPress={() => setIsPageDialogOpen(true)}
          />
          <Button label={t('common.done')} onPress={goBack} />
        </ButtonRow>
      }
    >
      <EmptyState
        title={
          pageCount > 0
            ? t('pacer.summary.pagesRead', { count: pageCount })
            : t('pacer.summary.title')
        }
        message={t('pacer.summary.message', { page: actualPage ?? expectedPage })}
        illustration={<Icon symbol={moduleIcons.pacer} size={52} color={moduleColors.pacer} />}
      />
      {actualMsPerPage !== null && (
        <ActualPacePanel plannedPace={result} actualMsPerPage={actualMsPerPage} />
      )}
      <MetricPanel
        metrics={[
          { label: t('pacer.summary.readingTime'), value: formatElapsed(durationSec * SECOND_MS) },
          { label: t('pacer.cuesPlayed'), value: String(cues) },
          { label: t('pacer.summary.targetPage'), value: String(expectedPage) },
        ]}
      />
      {isPageDialogOpen && (
        <PageDialog result={result} onClose={() => setIsPageDialogOpen(false)} />
      )}
    </TimerScreen>
  );
}
