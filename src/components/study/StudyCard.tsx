import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/buttons/IconButton';
import { icons } from '@/constants/icons';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import type { CardContent } from '@/lib/cards/card-content';
import { getSpokenText } from '@/lib/cards/spoken-text';
import { buildCardFaces } from '@/lib/study/card-faces';
import type { StudyOptions } from '@/lib/study/study-options';

import { CardFace } from './CardFace';
import { FlipSurface } from './FlipSurface';

type Props = {
  card: CardContent & { id: string; setId: string };
  /** The toggles of the card's own set. */
  options: StudyOptions;
  isRevealed: boolean;
  onReveal: () => void;
  /** Shown before the topic, such as the names of the folder and the set. */
  contextLabel?: string;
  /** The end of the preceding card, shown above the prompt. */
  previousExcerpt?: string;
};

/** A card that fits its content. The answer is not in the tree until `isRevealed`. */
export function StudyCard({
  card,
  options,
  isRevealed,
  onReveal,
  contextLabel,
  previousExcerpt,
}: Props): ReactNode {
  const { t } = useTranslation();
  // Undo replaces a revealed card with another revealed card, which must show its answer.
  const [turnedBackCardId, setTurnedBackCardId] = useState<string | null>(null);
  const isTurnedBack = isRevealed && turnedBackCardId === card.id;
  if (turnedBackCardId !== null && !isTurnedBack) setTurnedBackCardId(null);
  const { front, back, prompt } = buildCardFaces(card, options);
  const isAnswerShown = isRevealed && !(options.isFlipMode && isTurnedBack);
  const turnCard = (): void => setTurnedBackCardId(isTurnedBack ? null : card.id);

  // Screen reader focus stays on the buttons below the card.
  useAnnouncement(
    getSpokenText((isAnswerShown ? back.main : (front.context ?? front.main)).text),
    card.id,
  );

  const gesture = options.shouldHideAnswer ? 'longPress' : 'tap';
  const revealAction = {
    hint: t(`study.card.hints.${gesture}.${options.isFirstLetterMode ? 'fullText' : 'answer'}`),
    isLongPress: options.shouldHideAnswer,
    onActivate: isRevealed ? turnCard : onReveal,
  };
  const actions = options.isFlipMode && isRevealed && (
    <IconButton
      variant="muted"
      symbol={icons.flip}
      label={t('study.card.turn')}
      onPress={turnCard}
    />
  );
  const panelProps = { card, contextLabel, actions };
  const backProps = { ...panelProps, spokenSide: back.main, isAnswer: true };
  const frontFace = (
    <CardFace
      {...panelProps}
      face={front}
      spokenSide={prompt}
      isAnswer={false}
      previousExcerpt={previousExcerpt}
      action={revealAction}
    />
  );

  if (!options.isFlipMode) {
    if (!isRevealed) return frontFace;
    return <CardFace {...backProps} face={back} previousExcerpt={previousExcerpt} />;
  }
  const turnAction = { hint: t('study.card.hints.turn'), isLongPress: false, onActivate: turnCard };
  return (
    <FlipSurface
      // The next card starts on its front, without turning back.
      key={card.id}
      isFlipped={isAnswerShown}
      frontFace={frontFace}
      backFace={
        isRevealed && (
          <CardFace {...backProps} face={{ ...back, context: null }} action={turnAction} />
        )
      }
    />
  );
}
