import { createContext, type ComponentType, type ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps, type ViewProps } from 'react-native';

export type ScreenSlots = {
  /** Rendered above the header, such as a running timer's countdown. */
  status?: ReactNode;
  /** Rendered between the content and the footer. */
  toast?: ReactNode;
  /** Contains the header, the content and the footer. */
  ColumnView: ComponentType<ViewProps & { behavior?: 'padding'; keyboardVerticalOffset?: number }>;
  ContentScrollView: ComponentType<ScrollViewProps>;
};

/** Screens outside the router have no text field, and therefore need no keyboard library. */
export const DEFAULT_SCREEN_SLOTS: ScreenSlots = {
  ColumnView: View,
  ContentScrollView: ScrollView,
};

/** App-wide parts of every `Screen`. Its layout flow contains them, so they cover nothing. */
export const ScreenSlotsContext = createContext(DEFAULT_SCREEN_SLOTS);
