import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { icons } from '@/constants/icons';
import { sizes, spacing } from '@/constants/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

const MAX_FONT_SCALE = 1.3;

type Props = {
  title: string;
  subtitle?: ReactNode;
  onClose: () => void;
  /** The actions on the right. */
  children?: ReactNode;
};

/** The header of a full-screen session or form: Close, a centered title and actions. */
export function SessionHeader({ title, subtitle, onClose, children }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <IconButton symbol={icons.close} label={t('common.close')} onPress={onClose} />
      <View style={styles.titles}>
        <Text
          role="heading"
          variant="bodyStrong"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          isCentered
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text
            variant="caption"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            isCentered
          >
            {subtitle}
          </Text>
        )}
      </View>
      <View style={styles.actions}>{children}</View>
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
  titles: { flex: 1 },
  actions: { flexDirection: 'row', gap: spacing.sm, minWidth: sizes.touchTarget },
});
