import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/buttons/Button';
import { useRevealProps } from '@/hooks/study/use-reveal-props';
import { useStudyOptions } from '@/hooks/study/use-study-options';

type Props = { setId: string; onReveal: () => void };

export function RevealButton({ setId, onReveal }: Props): ReactNode {
  const { t } = useTranslation();
  const { shouldHideAnswer } = useStudyOptions(setId);
  const revealProps = useRevealProps(onReveal, shouldHideAnswer);

  if (shouldHideAnswer)
    return <Button label={t('study.longPressReveal')} variant="secondary" {...revealProps} />;
  return <Button label={t('study.reveal')} {...revealProps} />;
}
