import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getFilteredStudyHref } from '@/components/study/study-links';
import { Button } from '@/components/ui/buttons/Button';
import { ButtonRow } from '@/components/ui/buttons/ButtonRow';
import { Text } from '@/components/ui/content/Text';
import { icons } from '@/constants/icons';
import { countDueCards } from '@/db/review/due-counts';
import type { ListFilter, SetDetails } from '@/db/set-detail/set-details';
import { useIsPro, useOpenProRoute } from '@/hooks/pro/use-pro';
import { useNow, useQuery } from '@/hooks/runtime/use-query';
import type { ChunkChoice } from '@/hooks/study/use-chunk-choice';
import { useViewport } from '@/hooks/ui/use-viewport';

function ReviewButton({ setId }: { setId: string }): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useViewport();
  const isPro = useIsPro();
  const openProRoute = useOpenProRoute();
  const dueCount = useQuery(countDueCards, useNow(), setId);
  const hasDueCount = isPro && dueCount > 0;
  const label = hasDueCount ? t('setDetail.reviewDue', { count: dueCount }) : t('setDetail.review');
  const symbol = isPro ? icons.bolt : icons.lock;

  return (
    <Button
      label={label}
      aria-label={isPro ? label : t('setDetail.reviewLocked')}
      symbol={isCompact && hasDueCount ? undefined : symbol}
      variant="secondary"
      onPress={() => openProRoute('review', { pathname: '/review', params: { setId } })}
    />
  );
}

type Props = {
  set: SetDetails;
  choice: ChunkChoice;
  filter: ListFilter;
  /** The exam panel then has the primary button. */
  hasExamWork: boolean;
};

/** Studies the filtered cards, or else the chosen chunk. */
function StudyButton({ set, choice, filter, hasExamWork }: Props): ReactNode {
  const { t } = useTranslation();
  const variant = hasExamWork ? 'secondary' : 'primary';

  if (filter !== 'all' && filter !== 'suspended') {
    return (
      <Button
        label={t('setDetail.studyFiltered', { count: set.counts[filter] })}
        variant={variant}
        onPress={() => router.navigate(getFilteredStudyHref({ setId: set.id }, filter))}
      />
    );
  }
  const label =
    set.cardCount > choice.chunkSize
      ? t('setDetail.studyChunk', { chunkNumber: choice.chunkIndex + 1 })
      : t('setDetail.study');
  return (
    <Button label={label} variant={variant} onPress={() => choice.openChunk('/study/[setId]')} />
  );
}

export function StudyButtons(props: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {props.set.lastStudiedAt === null && (
        <Text variant="footnote" maxFontSizeMultiplier={1.3} isCentered>
          {t('setDetail.reviewExplanation')}
        </Text>
      )}
      <ButtonRow>
        <ReviewButton setId={props.set.id} />
        <StudyButton {...props} />
      </ButtonRow>
    </>
  );
}
