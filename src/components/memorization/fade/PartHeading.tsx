import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardToolbar } from '@/components/study/card/CardToolbar';
import { spacing } from '@/constants/theme';
import { useCue } from '@/hooks/memorization/use-cue';
import type { PassagePart } from '@/lib/memorization/passage';

import { CueView } from '../text/CueView';

type Props = { part: PassagePart; label: string };

export function PartHeading({ part, label }: Props): ReactNode {
  const cue = useCue(part);
  return (
    <>
      <CardToolbar card={part.card} contextLabel={label} spokenSide={cue?.spokenSide} />
      <View style={styles.cue}>
        <CueView part={part} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ cue: { paddingHorizontal: spacing.xl } });
