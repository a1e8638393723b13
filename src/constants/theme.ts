import type { ModuleId } from '@/lib/settings/settings';

export const colors = {
  background: '#141414',
  surface: '#262626',
  text: '#F0EDE8',
  textSecondary: '#C8C2BA',
  /** Readable on panels only, not directly on a scene. */
  textTertiary: '#A8A29E',
  onAccent: '#141414',
  onAccentSecondary: 'rgba(20, 20, 20, 0.76)',
  danger: '#F87171',
  /** `danger` lightened to keep a contrast of 4.5:1 on glass. */
  dangerText: '#FCA5A5',
  success: '#4ADE80',
  warning: '#F5C07A',
  border: 'rgba(255, 255, 255, 0.12)',
  divider: 'rgba(255, 255, 255, 0.09)',
  sheen: 'rgba(255, 255, 255, 0.06)',
  fill: 'rgba(255, 255, 255, 0.1)',
  track: 'rgba(255, 255, 255, 0.18)',
  /** Behind a card's picture, which may be a transparent diagram with dark lines. */
  imageBacking: '#F8F4EC',
  occlusionMask: '#4B5563',
  occlusionHighlight: '#2FBF88',
  shadow: '#000000',
  scrim: 'rgba(0, 0, 0, 0.6)',
} as const;

export const moduleColors: Record<ModuleId, string> = {
  study: '#7EE2B8',
  pacer: '#8CC8FF',
  focus: '#C4B0FF',
  ambience: '#F7A8C4',
  brew: '#F5C07A',
};

export const masteryColors = {
  known: moduleColors.study,
  learning: colors.warning,
  new: colors.textTertiary,
} as const;

export const radii = { control: 16, panel: 24, card: 32, pill: 999 } as const;

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28 } as const;

export const sizes = {
  screenMargin: 20,
  touchTarget: 44,
  buttonHeight: 52,
  rowHeight: 54,
  maxContentWidth: 720,
  maxSheetWidth: 560,
  maxDialogWidth: 340,
  /** Seven touch targets and the panel's border. */
  minCalendarWidth: 310,
  tabletShortEdge: 600,
} as const;

/** The opacity of the black layer over the scene. */
export const sceneDimOpacities = { prominent: 0.18, standard: 0.4, calm: 0.72 } as const;

export const DISABLED_OPACITY = 0.45;

export const SPRING_CONFIG = { damping: 18, stiffness: 220, mass: 0.8 } as const;

/** Returns the `#RRGGBB` color `hexColor` with an `opacity` from 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}
