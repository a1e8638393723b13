import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteButton } from '@/components/brew/forms/DeleteButton';
import { BrewLogFields } from '@/components/brew/log/BrewLogFields';
import { BrewLogLoader } from '@/components/brew/log/BrewLogLoader';
import { BrewLogSummary } from '@/components/brew/log/BrewLogSummary';
import { ProGuard } from '@/components/pro/ProGuard';
import { Button } from '@/components/ui/buttons/Button';
import { Header } from '@/components/ui/layout/Header';
import { Screen } from '@/components/ui/layout/Screen';
import { ScrollContent } from '@/components/ui/layout/ScrollContent';
import { icons } from '@/constants/icons';
import { deleteBrewLog } from '@/db/brew/brew-logs';
import type { BrewLog } from '@/db/schema/brew';
import { useBrewLogForm } from '@/hooks/brew/use-brew-log-form';
import { useRepeatBrew } from '@/hooks/brew/use-repeat-brew';
import { useGoBack } from '@/hooks/navigation/use-go-back';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { getMethodName } from '@/i18n/brew-text';

const LOG_HREF = '/brew/log';

type Props = { log: BrewLog };

function BrewLogEditor({ log }: Props): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useRuntime();
  const goBack = useGoBack(LOG_HREF);
  const repeatBrew = useRepeatBrew();
  const form = useBrewLogForm(log, () => {
    showToast({ message: t('brew.log.saved'), tone: 'success' });
    goBack();
  });

  function leaveDeletedLog(): void {
    form.guard.allowLeave();
    goBack();
  }

  return (
    <Screen
      header={
        <Header title={getMethodName(log.methodId)} fallbackHref={LOG_HREF}>
          <DeleteButton
            section="log"
            deleteRecord={(transaction) => deleteBrewLog(transaction, log.id)}
            onDeleted={leaveDeletedLog}
          />
        </Header>
      }
      footer={
        form.isDirty ? (
          <Button label={t('common.save')} isDisabled={!form.isValid} onPress={form.submitForm} />
        ) : (
          <Button
            label={t('brew.brewAgain')}
            symbol={icons.repeat}
            onPress={() => repeatBrew(log)}
          />
        )
      }
    >
      <ScrollContent>
        <BrewLogSummary log={form.editedLog} />
        <BrewLogFields form={form} />
      </ScrollContent>
    </Screen>
  );
}

export default function BrewLogEditorRoute(): ReactNode {
  return (
    <ProGuard reason="brew">
      <BrewLogLoader renderLog={(log) => <BrewLogEditor key={log.id} log={log} />} />
    </ProGuard>
  );
}
