import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/buttons/Button';
import { IconButton } from '@/components/ui/buttons/IconButton';
import { icons } from '@/constants/icons';
import { sizes, spacing } from '@/constants/theme';
import { useViewport } from '@/hooks/ui/use-viewport';
import type { StudyState } from '@/stores/study/study-store';

import { RevealButton } from './RevealButton';

type Props = { shouldHideAnswer: boolean; study: StudyState };

export function StudyControls({ shouldHideAnswer, study }: Props): ReactNode {
  const { t } = useTranslation();
  const { isCompact, isLargeText } = useViewport();
  const { session, revealCard, markCard, showNextCard, showPreviousCard } = study;
  const rowStyle = [styles.row, isCompact && styles.compactRow];
  const markStyle = !isLargeText && styles.mark;

  return (
    <View style={rowStyle}>
      <IconButton
        symbol={icons.arrowLeft}
        label={t('study.previous')}
        isDisabled={session.cardIndex === 0}
        isRepeatable
        onPress={showPreviousCard}
        style={styles.arrow}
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
          <RevealButton isLongPress={shouldHideAnswer} onReveal={revealCard} />
        )}
      </View>
      <IconButton
        symbol={icons.arrowRight}
        label={t('study.next')}
        isRepeatable
        onPress={showNextCard}
        style={styles.arrow}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  compactRow: { gap: spacing.sm },
  stack: { gap: spacing.sm },
  arrow: { marginBottom: (sizes.buttonHeight - sizes.touchTarget) / 2 },
  center: { flex: 1 },
  mark: { flex: 1, paddingHorizontal: spacing.xxs },
});
