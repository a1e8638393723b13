import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/buttons/IconButton';
import { Text } from '@/components/ui/content/Text';
import { ProgressBar } from '@/components/ui/feedback/ProgressBar';
import { icons } from '@/constants/icons';
import { sizes, spacing } from '@/constants/theme';

const MAX_FONT_SCALE = 1.3;

type Props = {
  title: string;
  subtitle?: ReactNode;
  progress?: ComponentProps<typeof ProgressBar>;
  onClose: () => void;
  /** The actions on the right. */
  children?: ReactNode;
};

/** The header of a full-screen session or form: Close, a centered title and actions. */
export function SessionHeader({ title, subtitle, progress, onClose, children }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <View style={styles.row}>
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
      {progress && <ProgressBar {...progress} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: sizes.screenMargin },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  titles: { flex: 1 },
  actions: { flexDirection: 'row', gap: spacing.sm, minWidth: sizes.touchTarget },
});
