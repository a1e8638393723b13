import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/buttons/Button';
import { ButtonRow } from '@/components/ui/buttons/ButtonRow';

type Props = { onMark: (isCorrect: boolean) => void };

export function SelfGradeButtons({ onMark }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <ButtonRow>
      <Button label={t('study.incorrect')} variant="secondary" onPress={() => onMark(false)} />
      <Button label={t('study.correct')} onPress={() => onMark(true)} />
    </ButtonRow>
  );
}
