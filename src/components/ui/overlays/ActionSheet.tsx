import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/lists/ListRow';
import { ListSection } from '@/components/ui/lists/ListSection';
import type { IconSymbol } from '@/constants/icons';
import { colors } from '@/constants/theme';

import { Sheet } from './Sheet';

export type MenuAction = {
  label: string;
  symbol: IconSymbol;
  onPress: () => void;
  subtitle?: string;
  isDestructive?: boolean;
};

type Props = { title: string; actions: MenuAction[]; onClose: () => void };

/** A menu in a sheet. Choosing an action calls `onClose` first, then the action's `onPress`. */
export function ActionSheet({ title, actions, onClose }: Props): ReactNode {
  function runAction(action: MenuAction): void {
    onClose();
    action.onPress();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <ListSection>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.subtitle}
            symbol={action.symbol}
            titleColor={action.isDestructive ? colors.dangerText : undefined}
            hasChevron={false}
            onPress={() => runAction(action)}
          />
        ))}
      </ListSection>
    </Sheet>
  );
}
