import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/content/Text';
import { BlurSurface } from '@/components/ui/layout/BlurSurface';
import { spacing } from '@/constants/theme';
import type { Guide } from '@/lib/brew/guides';

import { GuideDiagram } from './GuideDiagram';

const MAX_LEGEND_FONT_SCALE = 1.2;

type Props = { guide: Guide };

export function GuideFigure({ guide }: Props): ReactNode {
  return (
    <BlurSurface isPadded>
      <View style={styles.figure}>
        <GuideDiagram guideId={guide.id} />
        <View style={styles.legend}>
          {guide.legend.map(({ label, detail }) => (
            <View key={label} accessible style={styles.legendColumn}>
              <Text variant="button" maxFontSizeMultiplier={MAX_LEGEND_FONT_SCALE} isCentered>
                {label}
              </Text>
              <Text variant="footnote" maxFontSizeMultiplier={MAX_LEGEND_FONT_SCALE} isCentered>
                {detail}
              </Text>
            </View>
          ))}
        </View>
      </View>
      <Text variant="footnote" isCentered>
        {guide.figureCaption}
      </Text>
    </BlurSurface>
  );
}

const styles = StyleSheet.create({
  figure: { width: '100%', maxWidth: 460, alignSelf: 'center', gap: spacing.xs },
  legend: { flexDirection: 'row' },
  legendColumn: { flex: 1 },
});
