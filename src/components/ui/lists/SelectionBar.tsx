import type { ReactNode } from 'react';

import { Button } from '@/components/ui/buttons/Button';
import { ButtonRow } from '@/components/ui/buttons/ButtonRow';
import type { MenuAction } from '@/components/ui/overlays/ActionSheet';
import { useAndroidBack } from '@/hooks/navigation/use-android-back';

type Props = {
  selectedCount: number;
  /** Each label includes the count, such as "Delete 3". */
  actions: MenuAction[];
  /** Called for Android's back button, which ends the selection instead of leaving the screen. */
  onCancel: () => void;
};

/** The footer of a list in multi-select mode. */
export function SelectionBar({ selectedCount, actions, onCancel }: Props): ReactNode {
  useAndroidBack(onCancel);
  return (
    <ButtonRow>
      {actions.map(({ label, symbol, onPress, isDestructive }) => (
        <Button
          key={symbol.ios}
          label={label}
          symbol={symbol}
          variant={isDestructive ? 'danger' : 'secondary'}
          isDisabled={selectedCount === 0}
          onPress={onPress}
        />
      ))}
    </ButtonRow>
  );
}
