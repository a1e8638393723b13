import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/buttons/Button';
import { Icon } from '@/components/ui/content/Icon';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { Header } from '@/components/ui/layout/Header';
import { Screen } from '@/components/ui/layout/Screen';
import { ScrollContent } from '@/components/ui/layout/ScrollContent';
import { icons } from '@/constants/icons';
import { colors } from '@/constants/theme';
import { useRouteRuntime } from '@/hooks/runtime/use-route-runtime';
import { useSingleFlight } from '@/hooks/ui/use-single-flight';
import { describeAnkiFailure } from '@/i18n/describe-anki-import';
import type { AnkiFailure } from '@/lib/import/anki/anki-error';

type Props = { failure?: AnkiFailure };

/** Explains why no package is open, and offers the file picker. */
export function ChooseFileScreen({ failure }: Props): ReactNode {
  const { t } = useTranslation();
  const { ankiImportStore, services, showToast } = useRouteRuntime();
  const { title, message } = failure
    ? describeAnkiFailure(failure)
    : { title: t('anki.idle.title'), message: t('anki.idle.message') };

  const chooseFile = useSingleFlight(async () => {
    try {
      const file = await services.files.pickFile();
      if (file) await ankiImportStore.getState().openPackage(file);
    } catch (error) {
      services.logError(error);
      showToast({ message: t('anki.pickFailed'), tone: 'error' });
    }
  });

  return (
    <Screen header={<Header title={t('anki.title')} fallbackHref="/library" />}>
      <ScrollContent>
        <EmptyState
          title={title}
          message={message}
          illustration={failure && <Icon symbol={icons.warning} size={48} color={colors.warning} />}
        >
          <Button
            label={t(failure ? 'anki.chooseAnotherFile' : 'anki.chooseFile')}
            onPress={chooseFile}
          />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
