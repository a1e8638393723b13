import type { ReactNode } from 'react';

import { Pressable } from '@/components/ui/buttons/Pressable';
import { useRevealProps } from '@/hooks/study/use-reveal-props';

type Props = { isLongPress: boolean; onReveal: () => void; children: ReactNode };

/**
 * Reveals a face that contains buttons for its media. Unlike `RevealArea`, it leaves them their
 * presses and their accessibility.
 */
export function MediaRevealArea({ isLongPress, onReveal, children }: Props): ReactNode {
  const { onPress, onLongPress } = useRevealProps(onReveal, isLongPress);
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={onPress} onLongPress={onLongPress}>
      {children}
    </Pressable>
  );
}
