import { createContext, useContext } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { type Colors, palettes } from './colors.ts';
import { size } from './metrics.ts';

/** Provided once at the root, so that each text and icon needs no appearance listener of its own. */
export const SchemeContext = createContext<keyof typeof palettes>('light');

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
