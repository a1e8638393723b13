import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AnswerField } from '@/components/questions/AnswerField';
import { Button } from '@/components/ui/buttons/Button';
import { IconButton } from '@/components/ui/buttons/IconButton';
import { icons } from '@/constants/icons';
import { sizes, spacing } from '@/constants/theme';
import { hasOptions, isResponseEmpty } from '@/lib/questions/question';

import type { ExamItemProps } from './exam-item-props';

type Props = ExamItemProps & { onFinish: () => void };

/** Moves between questions. The field of a written one shares the row, above the keyboard. */
export function ExamControls({ exam, question, response, onFinish }: Props): ReactNode {
  const { t } = useTranslation();
  const { items, itemIndex, showItem, setResponse } = exam;
  const isLast = itemIndex === items.length - 1;
  const isSelfGraded = question.kind === 'selfGraded';
  const nextProps = {
    label: t(isLast ? 'practiceExam.submit.action' : 'study.next'),
    variant: isResponseEmpty(response) ? 'secondary' : 'primary',
    onPress: isLast ? onFinish : () => showItem(itemIndex + 1),
  } as const;

  return (
    <View style={styles.row}>
      <IconButton
        symbol={icons.arrowLeft}
        label={t('study.previous')}
        isDisabled={itemIndex === 0}
        isRepeatable
        onPress={() => showItem(itemIndex - 1)}
        style={styles.arrow}
      />
      {hasOptions(question) ? (
        <Button {...nextProps} style={styles.next} />
      ) : (
        <>
          <AnswerField
            // iOS replaces the native view when `multiline` changes, which would drop the focus.
            key={question.kind}
            value={response.typedText}
            multiline={isSelfGraded}
            placeholder={isSelfGraded ? t('practiceExam.writtenPlaceholder') : undefined}
            returnKeyType={isSelfGraded ? 'default' : 'next'}
            onChangeText={(typedText) => setResponse(itemIndex, { selectedIndexes: [], typedText })}
            onSubmitEditing={isSelfGraded ? undefined : nextProps.onPress}
          />
          <IconButton
            {...nextProps}
            symbol={isLast ? icons.check : icons.arrowRight}
            style={styles.arrow}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  arrow: { marginBottom: (sizes.buttonHeight - sizes.touchTarget) / 2 },
  next: { flex: 1 },
});
