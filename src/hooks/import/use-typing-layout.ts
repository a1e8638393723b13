import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

const MIN_HEIGHT_WITH_TOOLBAR = 380;
const MIN_HEIGHT_WITH_PREVIEW = 170;

export type TypingLayout = {
  hasToolbar: boolean;
  hasPreview: boolean;
  measureBody: (event: LayoutChangeEvent) => void;
  setIsTyping: (isTyping: boolean) => void;
};

/** Hides the toolbar, and then the live cards, when the keyboard leaves too little height. */
export function useTypingLayout(hasTextBox: boolean): TypingLayout {
  const [bodyHeight, setBodyHeight] = useState(Infinity);
  const [isTyping, setIsTyping] = useState(false);
  // A text box that unmounts emits no blur event.
  if (isTyping && !hasTextBox) setIsTyping(false);

  return {
    hasToolbar: !isTyping || bodyHeight >= MIN_HEIGHT_WITH_TOOLBAR,
    hasPreview: !isTyping || bodyHeight >= MIN_HEIGHT_WITH_PREVIEW,
    measureBody: (event) => setBodyHeight(event.nativeEvent.layout.height),
    setIsTyping,
  };
}
