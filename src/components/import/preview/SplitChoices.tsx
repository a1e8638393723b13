import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardText } from '@/components/cards/CardText';
import { Chip } from '@/components/ui/buttons/Chip';
import { RowSurface } from '@/components/ui/lists/RowSurface';
import { icons } from '@/constants/icons';
import { colors, moduleColors, spacing } from '@/constants/theme';
import { renderNoteText } from '@/lib/cards/render-card';
import { getSpokenText } from '@/lib/cards/spoken-text';
import { listSplitOffsets } from '@/lib/import/draft/note-edits';

type Props = { back: string; onSplit: (offset: number) => void };

/** Shows the parts of `back`, with a button between each two. */
export function SplitChoices({ back, onSplit }: Props): ReactNode {
  const { t } = useTranslation();
  const offsets = [0, ...listSplitOffsets(back)];

  return (
    <RowSurface isFirst isLast>
      <View style={styles.parts}>
        {offsets.map((offset, index) => {
          const text = back.slice(offset, offsets[index + 1]).trim();
          return (
            <Fragment key={offset}>
              {offset > 0 && (
                <View style={styles.boundary}>
                  <View style={styles.line} />
                  <Chip
                    label={t('importNotes.entry.splitHere')}
                    aria-label={t('importNotes.entry.splitBefore', { text: getSpokenText(text) })}
                    symbol={icons.scissors}
                    color={moduleColors.study}
                    onPress={() => onSplit(offset)}
                  />
                </View>
              )}
              <CardText segments={renderNoteText(text)} numberOfLines={3} />
            </Fragment>
          );
        })}
      </View>
    </RowSurface>
  );
}

const styles = StyleSheet.create({
  parts: { padding: spacing.lg },
  boundary: { flexDirection: 'row', alignItems: 'center' },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
});
