import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { scenes } from '@/constants/scenes';
import { colors } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';
import { useViewport } from '@/hooks/ui/use-viewport';

/** A wider screen crops the bottom of the scene, so that its dark sky stays behind the header. */
const SCENE_ASPECT_RATIO = 0.5;

type Props = { dimOpacity: number };

/** The theme's scene, or the palette's tint under the plain theme. */
export function SceneBackground({ dimOpacity }: Props): ReactNode {
  const { sceneId, tint } = useTheme();
  const { width } = useViewport();

  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: tint }]}>
      {sceneId && (
        <Image
          source={scenes[sceneId].image}
          resizeMode="cover"
          fadeDuration={0}
          style={[styles.scene, { minHeight: width / SCENE_ASPECT_RATIO }]}
        />
      )}
      <View style={[styles.dimmer, { opacity: dimOpacity }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { width: '100%', height: '100%' },
  dimmer: { ...StyleSheet.absoluteFill, backgroundColor: colors.shadow },
});
