import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/buttons/Button';
import { useRevealProps } from '@/hooks/study/use-reveal-props';

type Props = { isLongPress: boolean; onReveal: () => void };

export function RevealButton({ isLongPress, onReveal }: Props): ReactNode {
  const { t } = useTranslation();
  const revealProps = useRevealProps(onReveal, isLongPress);

  if (isLongPress)
    return <Button label={t('study.longPressReveal')} variant="secondary" {...revealProps} />;
  return <Button label={t('study.reveal')} {...revealProps} />;
}
