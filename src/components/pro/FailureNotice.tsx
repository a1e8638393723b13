import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView } from 'react-native';

import { Notice } from '@/components/ui/feedback/Notice';
import { icons } from '@/constants/icons';
import { useViewport } from '@/hooks/ui/use-viewport';

const MAX_HEIGHT_FRACTION = 0.35;

const APPEARANCES = {
  unavailable: { tone: 'info' },
  nothingToRestore: { tone: 'info' },
  timeout: { tone: 'warning', symbol: icons.clock },
  offline: { tone: 'warning', symbol: icons.offline },
  refused: { tone: 'error' },
} as const;

type Props = { failure: keyof typeof APPEARANCES };

export function FailureNotice({ failure }: Props): ReactNode {
  const { t } = useTranslation();
  const { height } = useViewport();
  const title = t(`paywall.failures.${failure}.title`);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  // Under large system text the notice scrolls, so that the buttons below it stay on screen.
  return (
    <ScrollView
      tabIndex={0}
      alwaysBounceVertical={false}
      style={{ maxHeight: height * MAX_HEIGHT_FRACTION }}
    >
      <Notice
        title={title}
        message={t(`paywall.failures.${failure}.message`)}
        {...APPEARANCES[failure]}
      />
    </ScrollView>
  );
}
