import { createContext, type ReactNode } from 'react';

export type ScreenSlots = {
  /** Rendered above the header, such as a running timer's countdown. */
  status?: ReactNode;
  /** Rendered between the content and the footer. */
  toast?: ReactNode;
};

/** App-wide elements that every `Screen` places in its layout flow, where they cover nothing. */
export const ScreenSlotsContext = createContext<ScreenSlots>({});
