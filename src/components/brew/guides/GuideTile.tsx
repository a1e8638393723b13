import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScalePressable } from '@/components/ui/buttons/ScalePressable';
import { BlurSurface } from '@/components/ui/layout/BlurSurface';
import { ListRow } from '@/components/ui/lists/ListRow';
import { spacing } from '@/constants/theme';
import type { Guide } from '@/lib/brew/guides';

import { getGuideHref } from '../brew-navigation';
import { GuideDiagram } from './GuideDiagram';

type Props = { guide: Guide };

export function GuideTile({ guide: { id, title, summary } }: Props): ReactNode {
  return (
    <ScalePressable
      aria-label={`${title}, ${summary}`}
      onPress={() => router.navigate(getGuideHref(id))}
    >
      <BlurSurface>
        <View style={styles.diagram}>
          <GuideDiagram guideId={id} />
        </View>
        <ListRow title={title} subtitle={summary} hasChevron />
      </BlurSurface>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  diagram: { width: '70%', alignSelf: 'center', marginTop: spacing.lg },
});
