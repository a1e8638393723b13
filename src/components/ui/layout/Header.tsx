import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/buttons/IconButton';
import { Text } from '@/components/ui/content/Text';
import { icons } from '@/constants/icons';
import { sizes, spacing } from '@/constants/theme';
import type { TextVariant } from '@/constants/typography';
import { useGoBack } from '@/hooks/navigation/use-go-back';
import { useViewport } from '@/hooks/ui/use-viewport';

const MAX_LARGE_TITLE_LENGTH = 16;

function getTitleVariant(title: string, isCompact: boolean): TextVariant {
  const isLong = title.length > MAX_LARGE_TITLE_LENGTH;
  if (isLong && isCompact) return 'bodyStrong';
  return isLong || isCompact ? 'heading' : 'title';
}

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
  const { isCompact } = useViewport();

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
        variant={getTitleVariant(title, isCompact)}
        numberOfLines={2}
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
