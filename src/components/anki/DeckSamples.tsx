import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/content/Text';
import { spacing } from '@/constants/theme';
import { useSampleNotes } from '@/hooks/anki/use-sample-notes';
import type { DeckPlan } from '@/lib/import/anki/plan-decks';
import type { AnkiPackage } from '@/stores/anki/anki-package';

import { SampleCard } from './SampleCard';

type Props = { ankiPackage: AnkiPackage; deck: DeckPlan };

export function DeckSamples({ ankiPackage, deck }: Props): ReactNode {
  const { t } = useTranslation();
  const sampleNotes = useSampleNotes(ankiPackage, deck);

  return (
    <View style={styles.samples}>
      <Text variant="label" style={styles.caption}>
        {t('anki.samples.title')}
      </Text>
      {sampleNotes?.map((note, index) => (
        <SampleCard key={index} note={note} />
      ))}
      {sampleNotes?.length === 0 && (
        <Text variant="secondary" style={styles.caption}>
          {t('anki.samples.none')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  samples: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  caption: { marginHorizontal: spacing.xs },
});
