import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/buttons/Button';
import { Chip } from '@/components/ui/buttons/Chip';
import { IconBadge } from '@/components/ui/content/IconBadge';
import { Text } from '@/components/ui/content/Text';
import { BlurSurface } from '@/components/ui/layout/BlurSurface';
import { icons } from '@/constants/icons';
import { moduleColors, spacing } from '@/constants/theme';
import { useUpdateParseOptions } from '@/hooks/memorization/use-update-parse-options';
import type { DetectedScript } from '@/lib/import/types';

import { RoleOption } from './RoleOption';

const MAX_CHIP_COUNT = 8;

type Props = { script: DetectedScript };

/** Stands in for the cards of a script until the user chooses a role. */
export function RoleQuestion({ script }: Props): ReactNode {
  const { t } = useTranslation();
  const updateParseOptions = useUpdateParseOptions();

  return (
    <BlurSurface isPadded>
      <View style={styles.heading}>
        <IconBadge symbol={icons.masks} color={moduleColors.ambience} />
        <Text role="heading" variant="bodyStrong" style={styles.title}>
          {t('memorize.script.question')}
        </Text>
      </View>
      <View style={styles.roles}>
        {script.roles.slice(0, MAX_CHIP_COUNT).map(({ name }) => (
          <Chip key={name} label={name} onPress={() => updateParseOptions({ role: name })} />
        ))}
        {script.roles.length > MAX_CHIP_COUNT && <RoleOption script={script} />}
      </View>
      <Text variant="footnote">{t('memorize.script.explanation')}</Text>
      <Button
        label={t('memorize.script.dismiss')}
        variant="text"
        onPress={() => updateParseOptions({ shouldIgnoreScript: true })}
      />
    </BlurSurface>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  roles: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
