import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { type Colors, palettes } from './colors.ts';
import { size } from './metrics.ts';

export function useScheme(): keyof typeof palettes {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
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
