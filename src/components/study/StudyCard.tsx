import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BlurSurface } from '@/components/ui/layout/BlurSurface';
import { radii } from '@/constants/theme';
import { useSetting } from '@/hooks/settings/use-settings';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { getCardSides } from '@/lib/study/card-sides';

import { CardFace } from './CardFace';
import { FlipSurface } from './FlipSurface';

type Props = {
  front: string;
  back: string;
  isRevealed: boolean;
  onReveal: () => void;
  /** Shown in the top corner, such as the names of the folder and the set. */
  contextLabel?: string;
  /** The end of the preceding card, shown above the prompt. */
  previousExcerpt?: string;
};

/** A card that fills its parent and follows `studyOptions`. Give each card its own `key`. */
export function StudyCard({
  front,
  back,
  isRevealed,
  onReveal,
  contextLabel,
  previousExcerpt,
}: Props): ReactNode {
  const options = useSetting('studyOptions');
  const sides = getCardSides({ front, back }, options);
  const faceProps = { onReveal, contextLabel };

  // Screen reader focus stays on the buttons below the card.
  useAnnouncement(isRevealed ? sides.answer : sides.prompt);

  if (options.isFlipMode) {
    return (
      <FlipSurface
        isFlipped={isRevealed}
        frontFace={
          <CardFace
            {...faceProps}
            sides={sides}
            previousExcerpt={previousExcerpt}
            isRevealed={false}
          />
        }
        backFace={<CardFace {...faceProps} sides={{ ...sides, prompt: '' }} isRevealed />}
      />
    );
  }
  return (
    <BlurSurface radius={radii.card} style={styles.surface}>
      <CardFace
        {...faceProps}
        sides={sides}
        previousExcerpt={previousExcerpt}
        isRevealed={isRevealed}
      />
    </BlurSurface>
  );
}

const styles = StyleSheet.create({ surface: { flex: 1 } });
