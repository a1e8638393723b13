import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/feedback/Notice';
import { icons } from '@/constants/icons';
import { listDialInBrews } from '@/db/brew/bean-history';
import type { BrewLog } from '@/db/schema/brew';
import { useQuery } from '@/hooks/runtime/use-query';
import { useSetting } from '@/hooks/settings/use-settings';
import { describeNextChange } from '@/i18n/brew-advice';
import { findGuide } from '@/lib/brew/guides';
import { getBrewMethod } from '@/lib/brew/methods';
import type { Taste } from '@/lib/brew/tastes';

import { getGuideHref } from './brew-navigation';

type Props = { title: string; log: BrewLog; taste: Taste };

/** Names the one change that corrects `taste`, and links to the guide that explains it. */
export function AdviceNotice({ title, log, taste }: Props): ReactNode {
  const { t } = useTranslation();
  const history = useQuery(listDialInBrews, log.beanId, log.methodId);
  const message = describeNextChange(log, taste, history, useSetting('units'));
  if (taste === 'balanced') {
    return <Notice title={title} symbol={icons.checkCircle} message={message} />;
  }

  const guide = findGuide(getBrewMethod(log.methodId).advice[taste].guideId);
  const action = guide && {
    label: t('brew.advice.openGuide', { title: guide.title }),
    onPress: () => router.navigate(getGuideHref(guide.id)),
  };
  return <Notice title={title} symbol={icons.lightbulb} message={message} action={action} />;
}
