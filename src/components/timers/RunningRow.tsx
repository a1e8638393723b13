import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/buttons/IconButton';
import { IconBadge } from '@/components/ui/content/IconBadge';
import { BlurSurface } from '@/components/ui/layout/BlurSurface';
import { ListRow } from '@/components/ui/lists/ListRow';
import { icons, moduleIcons } from '@/constants/icons';
import { applyOpacity, moduleColors, spacing } from '@/constants/theme';
import { useNavigate } from '@/hooks/navigation/use-navigate';
import type { ModuleId } from '@/lib/settings/settings';

type Props = {
  moduleId: ModuleId;
  title: string;
  status: string;
  isPaused: boolean;
  href: Href;
  /** Omit it when there is nothing left to pause. */
  onTogglePause?: () => void;
};

/** A timer or sound that is running, shown on Home even when its module is hidden. */
export function RunningRow({
  moduleId,
  title,
  status,
  isPaused,
  href,
  onTogglePause,
}: Props): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const color = moduleColors[moduleId];

  return (
    <BlurSurface style={[styles.panel, { borderColor: applyOpacity(color, 0.5) }]}>
      <View style={styles.summary}>
        <ListRow
          title={title}
          subtitle={status}
          maxLineCount={1}
          leading={<IconBadge symbol={moduleIcons[moduleId]} color={color} />}
          hasChevron={!onTogglePause}
          onPress={() => navigate(href)}
        />
      </View>
      {onTogglePause && (
        <IconButton
          symbol={isPaused ? icons.play : icons.pause}
          label={`${t(isPaused ? 'common.resume' : 'common.pause')} ${title}`}
          onPress={onTogglePause}
          style={styles.button}
        />
      )}
    </BlurSurface>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1 },
  button: { marginRight: spacing.md },
});
