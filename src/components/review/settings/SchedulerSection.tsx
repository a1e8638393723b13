import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CheckIndicator } from '@/components/ui/inputs/CheckIndicator';
import { ListRow } from '@/components/ui/lists/ListRow';
import { ListSection } from '@/components/ui/lists/ListSection';
import { SCHEDULER_IDS, type SchedulerId } from '@/lib/srs/review-preferences';

type Props = { selectedId: SchedulerId; onSelect: (schedulerId: SchedulerId) => void };

export function SchedulerSection({ selectedId, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const title = t('review.settings.scheduler');

  return (
    <View role="radiogroup" aria-label={title}>
      <ListSection title={title} footnote={t('review.settings.schedulerHint')}>
        {SCHEDULER_IDS.map((schedulerId) => (
          <ListRow
            key={schedulerId}
            role="radio"
            aria-checked={schedulerId === selectedId}
            title={t(`review.settings.schedulers.${schedulerId}.title`)}
            subtitle={t(`review.settings.schedulers.${schedulerId}.subtitle`)}
            trailing={<CheckIndicator isChecked={schedulerId === selectedId} />}
            hasChevron={false}
            onPress={() => onSelect(schedulerId)}
          />
        ))}
      </ListSection>
    </View>
  );
}
