import { useState } from 'react';
import type { TextInputProps } from 'react-native';

import type { TextRange } from '@/lib/cards/editor/cloze-words';

type FieldSelection = {
  selection: TextRange;
  moveSelection: (selection: TextRange) => void;
  selectionProps: Pick<TextInputProps, 'selection' | 'onSelectionChange'>;
};

/**
 * Follows the selection of a text input, which starts at the end of its text. The `selection` prop
 * is set only until a move has taken effect, because a controlled cursor jumps during fast typing.
 */
export function useFieldSelection(textLength: number): FieldSelection {
  const [state, setState] = useState({ start: Infinity, end: Infinity, isPending: false });
  const selection = {
    start: Math.min(state.start, textLength),
    end: Math.min(state.end, textLength),
  };

  return {
    selection,
    moveSelection: (range) => setState({ ...range, isPending: true }),
    selectionProps: {
      selection: state.isPending ? selection : undefined,
      onSelectionChange: ({ nativeEvent }) =>
        setState({ ...nativeEvent.selection, isPending: false }),
    },
  };
}
