import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScalePressable } from '@/components/ui/buttons/ScalePressable';
import { Text } from '@/components/ui/content/Text';
import { colors, radii, spacing } from '@/constants/theme';
import { fonts } from '@/constants/typography';
import { useNavigate } from '@/hooks/navigation/use-navigate';
import { useTheme } from '@/hooks/ui/use-theme';

import { BlurSurface } from './BlurSurface';

const TABS = [
  { name: 'stats', href: '/stats' },
  { name: 'index', href: '/' },
  { name: 'settings', href: '/settings' },
] as const;

type Props = { activeTab: (typeof TABS)[number]['name'] };

/** Each tab renders the pill as its header, because Android blurs only that screen's own scene. */
export function TopTabBar({ activeTab }: Props): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { accent } = useTheme();

  return (
    <BlurSurface role="tablist" radius={radii.pill} style={styles.bar}>
      {TABS.map(({ name, href }, index) => {
        const isActive = name === activeTab;
        const label = t(`common.tabs.${name}`);
        return (
          <Fragment key={name}>
            {index > 0 && <View style={styles.divider} />}
            <ScalePressable
              role="tab"
              aria-label={label}
              aria-selected={isActive}
              onPress={() => navigate(href)}
              style={styles.tab}
            >
              <Text
                variant="button"
                color={isActive ? accent : colors.textSecondary}
                maxFontSizeMultiplier={1.25}
                style={isActive ? styles.activeLabel : styles.label}
              >
                {label}
              </Text>
            </ScalePressable>
          </Fragment>
        );
      })}
    </BlurSurface>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    width: 280,
    height: 48,
    marginVertical: 10,
    paddingHorizontal: spacing.xs,
  },
  tab: { flex: 1, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  divider: { width: 1, height: 24, backgroundColor: colors.border },
  label: { fontFamily: fonts.semiBold },
  activeLabel: { fontFamily: fonts.extraBold },
});
