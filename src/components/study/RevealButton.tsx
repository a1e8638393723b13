import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/buttons/Button';
import { useSetting } from '@/hooks/settings/use-settings';
import { useRevealProps } from '@/hooks/study/use-reveal-props';

type Props = { onReveal: () => void };

export function RevealButton({ onReveal }: Props): ReactNode {
  const { t } = useTranslation();
  const { shouldHideAnswer } = useSetting('studyOptions');
  const revealProps = useRevealProps(onReveal);

  if (shouldHideAnswer)
    return <Button label={t('study.longPressReveal')} variant="secondary" {...revealProps} />;
  return <Button label={t('study.reveal')} {...revealProps} />;
}
