import { startOfWeek } from 'date-fns/startOfWeek';
import { startOfYear } from 'date-fns/startOfYear';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MetricPanel } from '@/components/ui/content/MetricPanel';
import { countFinishedBooks } from '@/db/pacer/books';
import { sumPagesRead } from '@/db/pacer/reading-history';
import { useNow, useQuery } from '@/hooks/runtime/use-query';
import { useLocale } from '@/hooks/ui/use-locale';

/** Pages read and books finished, for Stats. Renders nothing while there are none. */
export function ReadingTotalsPanel(): ReactNode {
  const { t } = useTranslation();
  const { weekStartsOn } = useLocale();
  const now = useNow();
  const weekPageCount = useQuery(sumPagesRead, startOfWeek(now, { weekStartsOn }).getTime());
  const yearPageCount = useQuery(sumPagesRead, startOfYear(now).getTime());
  const bookCount = useQuery(countFinishedBooks);
  if (weekPageCount + yearPageCount + bookCount === 0) return null;

  return (
    <MetricPanel
      metrics={[
        {
          label: t('pacer.stats.weekPages', { count: weekPageCount }),
          value: t('common.number', { value: weekPageCount }),
        },
        {
          label: t('pacer.stats.yearPages', { count: yearPageCount }),
          value: t('common.number', { value: yearPageCount }),
        },
        {
          label: t('pacer.stats.books', { count: bookCount }),
          value: t('common.number', { value: bookCount }),
        },
      ]}
    />
  );
}
