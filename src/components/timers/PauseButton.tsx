import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/buttons/Button';
import { icons } from '@/constants/icons';

type Props = { isPaused: boolean; onPause: () => void; onResume: () => void };

export function PauseButton({ isPaused, onPause, onResume }: Props): ReactNode {
  const { t } = useTranslation();
  if (isPaused) return <Button label={t('common.resume')} symbol={icons.play} onPress={onResume} />;
  return <Button label={t('common.pause')} symbol={icons.pause} onPress={onPause} />;
}
