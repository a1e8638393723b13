import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/buttons/Button';
import { IconButton } from '@/components/ui/buttons/IconButton';
import { icons } from '@/constants/icons';
import { radii, sizes, spacing } from '@/constants/theme';
import type { StudyController } from '@/hooks/study/use-study-session';
import { useViewport } from '@/hooks/ui/use-viewport';

import { RevealButton } from './RevealButton';

type Props = { controller: StudyController };

export function StudyControls({ controller }: Props): ReactNode {
  const { t } = useTranslation();
  const { isCompact, isLargeText } = useViewport();
  const { session, revealCard, markCard, showNextCard, showPreviousCard } = controller;
  const rowStyle = [styles.row, isCompact && styles.compactRow];
  const arrowStyle = [styles.arrow, isCompact && styles.compactArrow];
  const markStyle = !isLargeText && styles.mark;

  return (
    <View style={rowStyle}>
      <IconButton
        symbol={icons.arrowLeft}
        label={t('study.previous')}
        isDisabled={session.cardIndex === 0}
        isRepeatable
        onPress={showPreviousCard}
        style={arrowStyle}
      />
      <View style={styles.center}>
        {session.isRevealed ? (
          <View style={isLargeText ? styles.stack : rowStyle}>
            <Button
              label={t('study.incorrect')}
              variant="secondary"
              onPress={() => markCard(false)}
              style={markStyle}
            />
            <Button label={t('study.correct')} onPress={() => markCard(true)} style={markStyle} />
          </View>
        ) : (
          <RevealButton onReveal={revealCard} />
        )}
      </View>
      <IconButton
        symbol={icons.arrowRight}
        label={t('study.next')}
        isRepeatable
        onPress={showNextCard}
        style={arrowStyle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  compactRow: { gap: spacing.sm },
  stack: { gap: spacing.sm },
  arrow: { width: 60, height: sizes.buttonHeight, borderRadius: radii.control },
  compactArrow: { width: sizes.touchTarget },
  center: { flex: 1 },
  mark: { flex: 1, paddingHorizontal: spacing.xxs },
});
