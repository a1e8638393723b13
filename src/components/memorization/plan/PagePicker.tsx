import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListSection } from '@/components/ui/lists/ListSection';
import { PickerRow } from '@/components/ui/lists/PickerRow';
import { PLAN_PAGE_SIZE, type PlanPage } from '@/db/memorization/plan-page';
import { getChunkCount, getChunkRange } from '@/lib/study/chunks';

type Props = { page: PlanPage; onChange: (pageIndex: number) => void };

/** Renders nothing for a set that fits on one page. */
export function PagePicker({ page: { pageIndex, setCardCount }, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const pageCount = getChunkCount(setCardCount, PLAN_PAGE_SIZE);
  if (pageCount <= 1) return null;

  const options = Array.from({ length: pageCount }, (_, value) => {
    const { startIndex, endIndex } = getChunkRange(value, setCardCount, PLAN_PAGE_SIZE);
    const range = { first: startIndex + 1, last: endIndex, count: endIndex - startIndex };
    return { value, label: t('memorize.titles.card', range) };
  });
  return (
    <ListSection>
      <PickerRow
        label={t('memorize.plan.page')}
        options={options}
        value={pageIndex}
        onChange={onChange}
      />
    </ListSection>
  );
}
