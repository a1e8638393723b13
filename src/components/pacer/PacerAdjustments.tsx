import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/buttons/Chip';
import { spacing } from '@/constants/theme';
import { findBook } from '@/db/pacer/books';
import { useQuery } from '@/hooks/runtime/use-query';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { getSessionProgress, type PacerSession } from '@/lib/pacer/pacer-session';
import { FIRST_PAGE, MAX_PAGE } from '@/lib/timer/pacer';
import { getElapsedMs } from '@/lib/timer/stopwatch';

import { PageDialog } from './PageDialog';

type Props = { session: PacerSession };

/** Changes the pace or the page of the running session. */
export function PacerAdjustments({ session }: Props): ReactNode {
  const { t } = useTranslation();
  const { pacerStore, services } = useRuntime();
  const { adjustCueInterval, correctPage } = pacerStore.getState();
  const lastPage = useQuery(findBook, session.bookId)?.pageCount ?? MAX_PAGE;
  const [dialogPage, setDialogPage] = useState<number | null>(null);

  function openDialog(): void {
    const { expectedPage } = getSessionProgress(
      session,
      getElapsedMs(session.stopwatch, services.clock.now()),
    );
    setDialogPage(Math.min(expectedPage, lastPage));
  }

  return (
    <View style={styles.chips}>
      <Chip label={t('pacer.adjust.slower')} isRepeatable onPress={() => adjustCueInterval(1)} />
      <Chip label={t('pacer.adjust.setPage')} onPress={openDialog} />
      <Chip label={t('pacer.adjust.faster')} isRepeatable onPress={() => adjustCueInterval(-1)} />
      {dialogPage !== null && (
        <PageDialog
          title={t('pacer.adjust.title')}
          message={t('pacer.adjust.message')}
          fieldLabel={t('pacer.adjust.field')}
          cancelLabel={t('common.cancel')}
          initialPage={dialogPage}
          pageRange={{ min: FIRST_PAGE, max: lastPage }}
          onSubmit={correctPage}
          onClose={() => setDialogPage(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
});
