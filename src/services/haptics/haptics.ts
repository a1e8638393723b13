/** `alert` is the strongest pattern, for a phone that is not in the user's hand. */
export type HapticPattern = 'selection' | 'impact' | 'success' | 'error' | 'alert';

export type Haptics = { play: (pattern: HapticPattern) => void };
