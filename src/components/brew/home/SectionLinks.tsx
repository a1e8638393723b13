import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/buttons/Button';
import { ButtonRow } from '@/components/ui/buttons/ButtonRow';
import { icons } from '@/constants/icons';
import { spacing } from '@/constants/theme';
import { useViewport } from '@/hooks/ui/use-viewport';

const SECTION_ICONS = { tea: icons.leaf, log: icons.history, guides: icons.book };
const SECTIONS = ['tea', 'log', 'guides'] as const;

export function SectionLinks(): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useViewport();
  return (
    <ButtonRow>
      {SECTIONS.map((section) => (
        <Button
          key={section}
          variant="secondary"
          label={t(`brew.${section}.title`)}
          symbol={isCompact ? undefined : SECTION_ICONS[section]}
          onPress={() => router.navigate(`/brew/${section}`)}
          style={styles.button}
        />
      ))}
    </ButtonRow>
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: spacing.xs } });
