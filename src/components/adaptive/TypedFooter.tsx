import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AnswerField } from '@/components/questions/AnswerField';
import { Button } from '@/components/ui/buttons/Button';
import { ButtonRow } from '@/components/ui/buttons/ButtonRow';
import { spacing } from '@/constants/theme';
import { isResponseEmpty } from '@/lib/questions/question';
import type { AdaptiveState } from '@/stores/adaptive/adaptive-state';

type Props = { adaptive: AdaptiveState };

/** The field and its button share one row, which leaves room for the card above the keyboard. */
export function TypedFooter({ adaptive }: Props): ReactNode {
  const { t } = useTranslation();
  const {
    response,
    answerStatus,
    setResponse,
    submitResponse,
    overrideAnswerStatus,
    showNextQuestion,
  } = adaptive;
  const isEmpty = isResponseEmpty(response);

  if (answerStatus) {
    return (
      <ButtonRow>
        {answerStatus !== 'correct' && !isEmpty && (
          <Button
            label={t(
              answerStatus === 'incorrect' ? 'adaptive.countAsCorrect' : 'adaptive.countAsMissed',
            )}
            variant="secondary"
            onPress={overrideAnswerStatus}
            style={styles.override}
          />
        )}
        <Button label={t('adaptive.continue')} onPress={showNextQuestion} />
      </ButtonRow>
    );
  }
  return (
    <View style={styles.row}>
      <AnswerField
        value={response.typedText}
        returnKeyType="done"
        onChangeText={(typedText) => setResponse({ selectedIndexes: [], typedText })}
        onSubmitEditing={isEmpty ? undefined : submitResponse}
      />
      <Button
        label={t(isEmpty ? 'adaptive.skip' : 'adaptive.check')}
        variant={isEmpty ? 'secondary' : 'primary'}
        onPress={submitResponse}
        style={styles.submit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  submit: { minWidth: 108, maxWidth: '44%', paddingHorizontal: spacing.sm },
  override: { paddingHorizontal: spacing.xxs },
});
