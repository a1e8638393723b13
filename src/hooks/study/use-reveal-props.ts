import { useTranslation } from 'react-i18next';
import type { PressableProps } from 'react-native';

import { useRuntime } from '@/hooks/runtime/use-runtime';

type RevealProps = Pick<PressableProps, 'accessibilityActions' | 'onAccessibilityAction'> & {
  onPress: () => void;
  onLongPress?: () => void;
};

/** Returns the props of a pressable that calls `onReveal`. With `isLongPress`, a tap does nothing. */
export function useRevealProps(onReveal: () => void, isLongPress: boolean): RevealProps {
  const { t } = useTranslation();
  const { haptics } = useRuntime().services;

  if (!isLongPress) return { onPress: () => onReveal() };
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
