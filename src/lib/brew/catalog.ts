export const BREW_METHOD_IDS = [
  'v60',
  'chemex',
  'aeropress',
  'french_press',
  'espresso',
  'kalita_wave',
  'clever',
  'moka_pot',
] as const;
export type BrewMethodId = (typeof BREW_METHOD_IDS)[number];

export const TEA_IDS = [
  'green',
  'white',
  'yellow',
  'oolong',
  'black',
  'pu_erh',
  'sencha',
  'hojicha',
  'rooibos',
  'herbal',
] as const;
export type TeaId = (typeof TEA_IDS)[number];

export const TEA_STYLES = ['western', 'gongfu'] as const;
export type TeaStyle = (typeof TEA_STYLES)[number];

export const GUIDE_IDS = ['extraction', 'grind', 'temperature', 'ratio'] as const;
export type GuideId = (typeof GUIDE_IDS)[number];
