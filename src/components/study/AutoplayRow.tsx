import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/components/ui/inputs/SegmentedControl';
import { ListRow } from '@/components/ui/lists/ListRow';
import { SwitchRow } from '@/components/ui/lists/SwitchRow';
import { icons } from '@/constants/icons';
import { spacing } from '@/constants/theme';
import type { Autoplay } from '@/hooks/study/use-autoplay';

const INTERVALS_SEC = [5, 10, 30];

type Props = { autoplay: Autoplay };

export function AutoplayRow({ autoplay }: Props): ReactNode {
  const { t } = useTranslation();
  const options = [
    { label: t('study.autoplay.off'), value: null },
    ...INTERVALS_SEC.map((intervalSec) => ({
      label: t('study.autoplay.interval', { intervalSec }),
      value: intervalSec,
    })),
  ];

  return (
    <>
      <ListRow
        title={t('study.autoplay.title')}
        subtitle={t('study.autoplay.subtitle')}
        symbol={icons.playCircle}
      />
      <View style={styles.intervals}>
        <SegmentedControl
          label={t('study.autoplay.title')}
          options={options}
          value={autoplay.intervalSec}
          onChange={autoplay.selectInterval}
        />
      </View>
      {autoplay.intervalSec !== null && (
        <SwitchRow
          title={t('study.autoplay.speak')}
          symbol={icons.speaker}
          isOn={autoplay.shouldSpeak}
          onChange={autoplay.setShouldSpeak}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  intervals: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
