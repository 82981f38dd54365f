import type { TextStyle } from 'react-native';

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export type Space = keyof typeof space;

export const radius = { input: 12, button: 16, card: 20, sheet: 24, round: 999 };

export const size = {
  touch: 44,
  button: 50,
  input: 52,
  tabBar: 62,
  rail: 84,
  sheet: 520,
  column: 720,
  wideWindow: 1000,
};

/** How far the system's text size may enlarge text. `large` is for text that starts large or never scrolls away. */
export const MAX_FONT_SCALE = { body: 2, large: 1.3 };

/** How many screens' worth of rows a long list keeps mounted. React Native's default is 21. */
export const LIST_WINDOW_SIZE = 5;

export const font = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export const typeScale = {
  hero: { fontFamily: font.bold, fontSize: 44, lineHeight: 48, letterSpacing: -1 },
  display: { fontFamily: font.bold, fontSize: 34, lineHeight: 40, letterSpacing: -0.8 },
  title: { fontFamily: font.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  subtitle: { fontFamily: font.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: font.semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: font.regular, fontSize: 16, lineHeight: 23 },
  row: { fontFamily: font.regular, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: font.medium, fontSize: 14, lineHeight: 19 },
  secondary: { fontFamily: font.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: font.regular, fontSize: 12, lineHeight: 16 },
  tiny: { fontFamily: font.medium, fontSize: 11, lineHeight: 14 },
  overline: {
    fontFamily: font.semibold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;
