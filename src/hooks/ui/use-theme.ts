import { createContext, use } from 'react';

import { palettes, type Palette } from '@/constants/palettes';
import { applyOpacity } from '@/constants/theme';
import {
  DEFAULT_SETTINGS,
  type PaletteId,
  type SceneId,
  type ThemeId,
} from '@/lib/settings/settings';

type Theme = Palette & {
  /** `null` under the plain theme. */
  sceneId: SceneId | null;
  /** The fill of controls and list rows, which resembles glass without the cost of blur. */
  translucentFill: string;
};

export function buildTheme(themeId: ThemeId, paletteId: PaletteId): Theme {
  const sceneId = themeId === 'plain' ? null : themeId;
  const palette = palettes[paletteId];
  return { ...palette, sceneId, translucentFill: applyOpacity(palette.overlay, 0.84) };
}

/** The default value serves the error screens, which render without a database. */
export const ThemeContext = createContext(
  buildTheme(DEFAULT_SETTINGS.themeId, DEFAULT_SETTINGS.paletteId),
);

export function useTheme(): Theme {
  return use(ThemeContext);
}
