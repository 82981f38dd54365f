import { createContext, useContext } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { type Colors, palettes } from './colors.ts';
import { MAX_FONT_SCALE, size } from './metrics.ts';

export const SchemeContext = createContext<keyof typeof palettes>('light');

export const FontScaleContext = createContext(1);

/** Multiply a width that has to hold text by it. */
export function useFontScale(): number {
  return useContext(FontScaleContext);
}

export function useIsTextLarge(): boolean {
  return useFontScale() > MAX_FONT_SCALE.large;
}

export function useScheme(): keyof typeof palettes {
  return useContext(SchemeContext);
}

export function useColors(): Colors {
  return palettes[useScheme()];
}

/** Builds a style sheet once for each scheme, and gives the hook that picks one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(build(palettes.light)),
    dark: StyleSheet.create(build(palettes.dark)),
  };
  return function useStyles() {
    return sheets[useScheme()];
  };
}

export function useIsWide(): boolean {
  return useWindowDimensions().width >= size.wideWindow;
}
