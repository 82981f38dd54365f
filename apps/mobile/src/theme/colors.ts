const light = {
  page: '#FFFFFF',
  card: '#FFFFFF',
  rail: '#FAFAFC',
  hairline: '#E5E5EA',
  fill: '#F2F2F7',
  input: '#F3F3F5',
  thumb: '#FFFFFF',
  scrim: '#0B122099',
  shadow: '#0B12201F',
  text: '#0B1220',
  muted: '#666677',
  /** Chevrons and dashed outlines, never text. */
  faint: '#8A8A99',
  button: '#006DB8',
  onButton: '#FFFFFF',
  /** The dose card and one's own chat bubbles. */
  hero: '#006DB8',
  heroShade: '#0B12201F',
  onHero: '#FFFFFF',

  accent: '#006DB8',
  accentTint: '#E8F5FF',
  success: '#1A6B4A',
  successTint: '#E8F5EE',
  warning: '#B45309',
  warningTint: '#FFF6E8',
  danger: '#D4183D',
  dangerTint: '#FFF0F2',
  plan: '#6D3FD9',
  planTint: '#F2EDFE',
  mutedTint: '#F2F2F7',

  // These draw graphics and never colour text.
  brand: '#0099FF',
  brandDeep: '#006DB8',
  brandPale: '#A8E4FF',
  weight: '#3B82F6',
  bmi: '#8B5CF6',
  steps: '#1D9E75',
  water: '#00BFFF',
  calories: '#F97316',
  sleep: '#6B5CFF',
  protein: '#2E7D62',
  carbs: '#3A5FA0',
  fat: '#B04C78',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

/** A text colour that has a tint to sit on, as in `colors[`${tone}Tint`]`. */
export type Tone = 'accent' | 'success' | 'warning' | 'danger' | 'plan' | 'muted';

const dark: Colors = {
  ...light,
  page: '#0B0F18',
  card: '#10151F',
  rail: '#0D121B',
  hairline: '#2B2F3A',
  fill: '#2B2F3A',
  input: '#1A1F2A',
  thumb: '#3A3F4C',
  scrim: '#000000B3',
  shadow: '#00000066',
  text: '#F5F7FF',
  muted: '#B3B9C5',
  faint: '#6E7380',
  button: '#0099FF',
  onButton: '#0B0F18',
  hero: '#0A4F82',
  heroShade: '#FFFFFF0F',

  accent: '#4DB8FF',
  accentTint: '#0C2740',
  success: '#4AD1B3',
  successTint: '#102B28',
  warning: '#F2C24A',
  warningTint: '#2E2613',
  danger: '#FF6B6B',
  dangerTint: '#33181D',
  plan: '#B9A0FF',
  planTint: '#231D3F',
  mutedTint: '#2B2F3A',

  sleep: '#8F85FF',
  protein: '#4AD1B3',
  carbs: '#7FA6F0',
  fat: '#E88AB4',
};

export const palettes = { light, dark };

/** A pastel of any solid colour, for icon discs and tracks. */
export function pale(color: string): string {
  return `${color}24`;
}
