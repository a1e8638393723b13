import { Image, type ImageProps } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { icons } from '@/constants/icons';
import { colors, spacing } from '@/constants/theme';
import { useMediaUri } from '@/hooks/cards/use-media-uri';
import type { ImageSize } from '@/lib/media/image-size';

type Props = {
  fileName: string;
  /** Unless it is `cover`, `style` must take the aspect ratio that `onLoad` reports. */
  contentFit: 'contain' | 'cover' | 'fill';
  /** Shown under the placeholder's icon. */
  missingLabel?: string;
  onLoad?: (size: ImageSize) => void;
  style: StyleProp<ViewStyle>;
  /** Drawn over the image, but not over the placeholder. */
  children?: ReactNode;
};

/** A whole image can be zoomed, so it keeps its resolution. A cropped one is downscaled. */
function getScalingProps(contentFit: Props['contentFit']): ImageProps {
  if (contentFit === 'cover') return { contentFit, allowDownscaling: true };
  // Android crashes when it draws a bitmap above 100 MB. With these two values expo-image
  // downscales only such an image.
  if (Platform.OS === 'android') return { contentFit: 'fill', allowDownscaling: true };
  return { contentFit, allowDownscaling: false };
}

/** A file of `MediaStorage` on a light backing, or a placeholder when it is missing or damaged. */
export function StoredImage({
  fileName,
  contentFit,
  missingLabel,
  onLoad,
  style,
  children,
}: Props): ReactNode {
  const uri = useMediaUri(fileName);
  const [failedFileName, setFailedFileName] = useState<string>();

  if (uri === null || failedFileName === fileName) {
    return (
      <View style={[styles.frame, style]}>
        <Icon symbol={icons.imageMissing} color={colors.textSecondary} />
        {missingLabel && (
          <Text variant="footnote" isCentered>
            {missingLabel}
          </Text>
        )}
      </View>
    );
  }
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {uri && (
        <Image
          source={{ uri }}
          accessibilityLabel=""
          cachePolicy="memory"
          {...getScalingProps(contentFit)}
          onLoad={({ source }) => onLoad?.({ width: source.width, height: source.height })}
          onError={() => setFailedFileName(fileName)}
          style={styles.image}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    overflow: 'hidden',
    backgroundColor: colors.fill,
  },
  image: { ...StyleSheet.absoluteFill, backgroundColor: colors.imageBacking },
});
