import type { ReactNode } from 'react';
import { FlatList } from 'react-native';

import { CheckIndicator } from '@/components/ui/inputs/CheckIndicator';
import { ListSection } from '@/components/ui/lists/ListSection';
import { NameRow } from '@/components/ui/lists/NameRow';
import { RowSurface } from '@/components/ui/lists/RowSurface';

import { Sheet } from './Sheet';

const MAX_STATIC_CHOICE_COUNT = 6;

type Choice = { id: string; title: string; subtitle?: string };

type Props = {
  title: string;
  choices: Choice[];
  selectedId?: string;
  onSelect: (id: string) => void;
  onClose: () => void;
  /** A button under the list, such as "New set". */
  children?: ReactNode;
};

/** Picks one of any number of the user's sets or folders. The caller closes it in `onSelect`. */
export function ChoiceSheet({
  title,
  choices,
  selectedId,
  onSelect,
  onClose,
  children,
}: Props): ReactNode {
  const isVirtualized = choices.length > MAX_STATIC_CHOICE_COUNT;

  function renderChoice(choice: Choice): ReactNode {
    const isSelected = choice.id === selectedId;
    return (
      <NameRow
        key={choice.id}
        role="radio"
        aria-checked={isSelected}
        title={choice.title}
        subtitle={choice.subtitle}
        trailing={<CheckIndicator isChecked={isSelected} />}
        hasChevron={false}
        onPress={() => onSelect(choice.id)}
      />
    );
  }

  return (
    <Sheet title={title} onClose={onClose} hasVirtualList={isVirtualized}>
      {isVirtualized && (
        <FlatList
          data={choices}
          windowSize={5}
          renderItem={({ item, index }) => (
            <RowSurface isFirst={index === 0} isLast={index === choices.length - 1}>
              {renderChoice(item)}
            </RowSurface>
          )}
        />
      )}
      {!isVirtualized && choices.length > 0 && (
        <ListSection>{choices.map(renderChoice)}</ListSection>
      )}
      {children}
    </Sheet>
  );
}
