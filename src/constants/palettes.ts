import type { PaletteId } from '@/lib/settings/settings';

export type Palette = {
  accent: string;
  /** The bird's second color, shown only in its swatch. */
  secondary: string;
  /** The dark color of glass. */
  tint: string;
  /** The opaque color of dialogs, sheets and toasts. */
  overlay: string;
};

export const palettes: Record<PaletteId, Palette> = {
  snowyOwl: { accent: '#FFFFFF', secondary: '#9AA5AB', tint: '#10161E', overlay: '#1C222A' },
  kingfisher: { accent: '#5FD4EA', secondary: '#F59A56', tint: '#061E28', overlay: '#122A33' },
  cardinal: { accent: '#FF9187', secondary: '#6B3526', tint: '#260E12', overlay: '#301C1F' },
  goldfinch: { accent: '#FAD948', secondary: '#6B6238', tint: '#1E1A08', overlay: '#2A2617' },
  blueJay: { accent: '#93B8FF', secondary: '#EEF2FA', tint: '#0C1430', overlay: '#1A223C' },
  hummingbird: { accent: '#6EE7A8', secondary: '#E8559A', tint: '#08201A', overlay: '#152B25' },
};
