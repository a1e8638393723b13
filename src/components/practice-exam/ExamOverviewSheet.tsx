import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/buttons/Button';
import { Pressable } from '@/components/ui/buttons/Pressable';
import { Text } from '@/components/ui/content/Text';
import { Grid } from '@/components/ui/layout/Grid';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { colors, radii, sizes } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';
import { isResponseEmpty } from '@/lib/questions/question';
import type { ExamState } from '@/stores/practice-exam/exam-state';

const COLUMN_COUNT = 5;

type Props = { exam: ExamState; onFinish: () => void; onClose: () => void };

/** Shows which questions have an answer, and opens any of them. */
export function ExamOverviewSheet({ exam, onFinish, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { accent } = useTheme();

  function openItem(itemIndex: number): void {
    onClose();
    exam.showItem(itemIndex);
  }

  return (
    <Sheet title={t('practiceExam.overview.title')} onClose={onClose}>
      <Grid columnCount={COLUMN_COUNT}>
        {exam.items.map(({ card, response }, index) => {
          const status = isResponseEmpty(response) ? 'unanswered' : 'answered';
          return (
            <Pressable
              key={card.id}
              role="button"
              aria-label={t(`practiceExam.overview.${status}`, { questionNumber: index + 1 })}
              onPress={() => openItem(index)}
              style={({ pressed }) => [
                styles.cell,
                styles[status],
                (pressed || index === exam.itemIndex) && { borderColor: accent },
              ]}
            >
              <Text
                variant="button"
                color={status === 'answered' ? colors.text : colors.textTertiary}
                maxFontSizeMultiplier={1.3}
                isCentered
              >
                {index + 1}
              </Text>
            </Pressable>
          );
        })}
      </Grid>
      <Text variant="footnote" isCentered>
        {t('practiceExam.overview.legend')}
      </Text>
      <Button label={t('practiceExam.submit.action')} onPress={onFinish} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  cell: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1.5,
  },
  answered: { backgroundColor: colors.track, borderColor: 'transparent' },
  unanswered: { borderColor: colors.track, borderStyle: 'dashed' },
});
