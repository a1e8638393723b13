import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChipRow } from '@/components/cards/editor/ChipRow';
import { Chip } from '@/components/ui/buttons/Chip';
import { Text } from '@/components/ui/content/Text';
import { icons } from '@/constants/icons';
import { spacing } from '@/constants/theme';
import type { ClozeDeletion, ClozeText } from '@/lib/cards/cloze';
import { findClozeWords, type TextRange } from '@/lib/cards/editor/cloze-words';
import { doRangesOverlap } from '@/lib/cards/editor/toggle-deletion';
import { MAX_FRONT_LENGTH } from '@/lib/limits';

import { ClozeWord } from './ClozeWord';
import { HintRow } from './HintRow';

type Props = {
  clozeText: ClozeText;
  onToggleWord: (word: TextRange) => void;
  onChangeDeletions: (deletions: ClozeDeletion[]) => void;
  onClose: () => void;
};

/** The words of the front as toggles, and a hint field for each deletion. */
export function ClozePicker({
  clozeText,
  onToggleWord,
  onChangeDeletions,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { text, deletions } = clozeText;
  const words = findClozeWords(text.slice(0, MAX_FRONT_LENGTH));

  function changeHint(target: ClozeDeletion, hint: string): void {
    onChangeDeletions(
      deletions.map((deletion) => (deletion === target ? { ...deletion, hint } : deletion)),
    );
  }

  return (
    <>
      <Text variant="footnote">
        {t(words.length > 0 ? 'cards.cloze.instruction' : 'cards.cloze.noWords')}
      </Text>
      <View style={styles.words}>
        {words.map((word) => (
          <ClozeWord
            key={word.start}
            text={text.slice(word.start, word.end)}
            isDeleted={deletions.some((deletion) => doRangesOverlap(deletion, word))}
            onPress={() => onToggleWord(word)}
          />
        ))}
      </View>
      <View>
        {deletions.map((deletion, index) => (
          <HintRow
            key={index}
            answer={text.slice(deletion.start, deletion.end)}
            hint={deletion.hint}
            onChangeHint={(hint) => changeHint(deletion, hint)}
            onRemove={() => onChangeDeletions(deletions.filter((other) => other !== deletion))}
          />
        ))}
      </View>
      <ChipRow>
        <Chip label={t('common.done')} symbol={icons.check} onPress={onClose} />
      </ChipRow>
    </>
  );
}

const styles = StyleSheet.create({
  words: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
