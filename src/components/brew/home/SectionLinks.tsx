import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { spacing } from '@/constants/theme';
import { useViewport } from '@/hooks/use-viewport';

import { brewIcons } from '../brew-icons';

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
          symbol={isCompact ? undefined : brewIcons[section]}
          onPress={() => router.navigate(`/brew/${section}`)}
          style={styles.button}
        />
      ))}
    </ButtonRow>
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: spacing.xs } });
