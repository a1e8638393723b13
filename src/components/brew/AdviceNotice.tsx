import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/feedback/Notice';
import { icons } from '@/constants/icons';
import type { BrewLog } from '@/db/schema/brew';
import { formatDose } from '@/i18n/brew-text';
import { findGuide } from '@/lib/brew/guides';
import { getBrewMethod } from '@/lib/brew/methods';
import type { Taste } from '@/lib/brew/tastes';

import { getGuideHref } from './brew-navigation';

type Props = { title: string; log: BrewLog; taste: Taste };

/** Names the one change that corrects `taste` for the method of `log`, and links to its guide. */
export function AdviceNotice({ title, log, taste }: Props): ReactNode {
  const { t } = useTranslation();
  if (taste === 'balanced') {
    return (
      <Notice
        title={title}
        symbol={icons.checkCircle}
        message={t('brew.advice.balanced', { dose: formatDose(log) })}
      />
    );
  }

  const advice = getBrewMethod(log.methodId).advice[taste];
  const guide = findGuide(advice.guideId);
  if (!guide) return null;
  const action = {
    label: t('brew.advice.openGuide', { title: guide.title }),
    onPress: () => router.navigate(getGuideHref(guide.id)),
  };
  return <Notice title={title} symbol={icons.lightbulb} message={advice.text} action={action} />;
}
