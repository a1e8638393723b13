import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RevealButton } from '@/components/study/RevealButton';
import { Button } from '@/components/ui/buttons/Button';
import { icons } from '@/constants/icons';
import type { ReviewSession } from '@/stores/review/review-session';

import { GradeButtons } from './GradeButtons';

type Props = { session: ReviewSession; onClose: () => void };

export function ReviewFooter({ session, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { card, isRevealed, revealCard, gradeCard } = session;

  return (
    <>
      {card && !isRevealed && <RevealButton setId={card.setId} onReveal={revealCard} />}
      {card && isRevealed && <GradeButtons srsState={card.srsState} onGrade={gradeCard} />}
      {!card && (
        <>
          <Button
            label={t('review.calendar.title')}
            symbol={icons.calendar}
            variant="secondary"
            onPress={() => router.dismissTo('/review/calendar')}
          />
          <Button label={t('common.done')} onPress={onClose} />
        </>
      )}
    </>
  );
}
