import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GuideTopic } from '@/components/settings/GuideTopic';
import { STREAK_COLOR } from '@/components/stats/streak-color';
import { Grid } from '@/components/ui/layout/Grid';
import { Header } from '@/components/ui/layout/Header';
import { Screen } from '@/components/ui/layout/Screen';
import { ScrollContent } from '@/components/ui/layout/ScrollContent';
import { icons, moduleIcons } from '@/constants/icons';
import { moduleColors } from '@/constants/theme';
import { useViewport } from '@/hooks/ui/use-viewport';

const TOPICS = [
  { id: 'notes', symbol: icons.paste, color: moduleColors.study },
  { id: 'cards', symbol: icons.image, color: moduleColors.study },
  { id: 'study', symbol: moduleIcons.study, color: moduleColors.study },
  { id: 'exam', symbol: icons.calendar, color: moduleColors.study },
  { id: 'memorization', symbol: icons.heart, color: moduleColors.study },
  { id: 'review', symbol: icons.bolt, color: moduleColors.study, isProFeature: true },
  { id: 'pacer', symbol: moduleIcons.pacer, color: moduleColors.pacer },
  { id: 'focus', symbol: moduleIcons.focus, color: moduleColors.focus },
  { id: 'ambience', symbol: moduleIcons.ambience, color: moduleColors.ambience },
  { id: 'brew', symbol: moduleIcons.brew, color: moduleColors.brew, isProFeature: true },
  { id: 'backup', symbol: icons.shield, color: moduleColors.pacer },
  { id: 'streak', symbol: icons.flame, color: STREAK_COLOR },
] as const;

export default function GuideScreen(): ReactNode {
  const { t } = useTranslation();
  const { isTablet } = useViewport();

  return (
    <Screen header={<Header title={t('settings.guide.title')} fallbackHref="/settings" />}>
      <ScrollContent>
        <Grid columnCount={isTablet ? 2 : 1}>
          {TOPICS.map(({ id, ...topicProps }) => (
            <GuideTopic
              key={id}
              title={t(`settings.guide.${id}.title`)}
              tips={t(`settings.guide.${id}.tips`, { returnObjects: true })}
              {...topicProps}
            />
          ))}
        </Grid>
      </ScrollContent>
    </Screen>
  );
}
