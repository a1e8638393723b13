import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { icons } from '@/constants/icons';

import { paywallIcons } from './paywall-icons';

const APPEARANCES = {
  unavailable: { tone: 'info' },
  nothingToRestore: { tone: 'info' },
  timeout: { tone: 'warning', symbol: icons.clock },
  offline: { tone: 'warning', symbol: paywallIcons.offline },
  refused: { tone: 'error' },
} as const;

type Props = { failure: keyof typeof APPEARANCES };

export function FailureNotice({ failure }: Props): ReactNode {
  const { t } = useTranslation();
  const title = t(`paywall.failures.${failure}.title`);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Notice
      title={title}
      message={t(`paywall.failures.${failure}.message`)}
      {...APPEARANCES[failure]}
    />
  );
}
