import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { spacing } from '@/constants/theme';
import type { Autoplay } from '@/hooks/use-autoplay';

import { studyIcons } from './study-icons';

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
        symbol={studyIcons.autoplay}
      />
      <View style={styles.intervals}>
        <SegmentedControl
          label={t('study.autoplay.title')}
          options={options}
          value={autoplay.intervalSec}
          onChange={autoplay.selectInterval}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  intervals: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
