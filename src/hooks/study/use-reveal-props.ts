import { useTranslation } from 'react-i18next';
import type { PressableProps } from 'react-native';

import { useRuntime } from '@/hooks/runtime/use-runtime';
import { useSetting } from '@/hooks/settings/use-settings';

type RevealProps = Pick<PressableProps, 'accessibilityActions' | 'onAccessibilityAction'> & {
  onPress: () => void;
  onLongPress?: () => void;
};

/** Returns the props of a pressable that calls `onReveal`. With Hide answer on, a tap does nothing. */
export function useRevealProps(onReveal: () => void): RevealProps {
  const { t } = useTranslation();
  const { haptics } = useRuntime().services;
  const { shouldHideAnswer } = useSetting('studyOptions');

  if (!shouldHideAnswer) return { onPress: () => onReveal() };
  return {
    onPress() {},
    onLongPress() {
      haptics.play('impact');
      onReveal();
    },
    accessibilityActions: [{ name: 'longpress', label: t('study.reveal') }],
    onAccessibilityAction: () => onReveal(),
  };
}
