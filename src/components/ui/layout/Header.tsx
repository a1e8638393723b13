import type { Href } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/buttons/IconButton';
import { Text } from '@/components/ui/content/Text';
import { icons } from '@/constants/icons';
import { sizes, spacing } from '@/constants/theme';
import { useGoBack } from '@/hooks/navigation/use-go-back';
import { useViewport } from '@/hooks/ui/use-viewport';

import { getTitleLayout } from './get-title-layout';

type Props = {
  title: string;
  /** Where Back leads when a deep link opened the screen. */
  fallbackHref?: Href;
  /** Names the back button on a screen where another control is named "Back". */
  backLabel?: string;
  /** The actions on the right. */
  children?: ReactNode;
};

export function Header({ title, fallbackHref, backLabel, children }: Props): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack(fallbackHref);
  const { contentWidth, isCompact } = useViewport();
  const [titleWidth, setTitleWidth] = useState(contentWidth);

  return (
    <View style={styles.header}>
      <IconButton
        symbol={icons.chevronLeft}
        iconSize={16}
        label={backLabel ?? t('common.back')}
        onPress={goBack}
      />
      <Text
        role="heading"
        {...getTitleLayout(title, titleWidth, isCompact)}
        onLayout={({ nativeEvent }) => setTitleWidth(nativeEvent.layout.width)}
        maxFontSizeMultiplier={1}
        style={styles.title}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: sizes.screenMargin,
    paddingVertical: spacing.md,
  },
  title: { flex: 1, minWidth: 0, marginLeft: spacing.xs },
});
