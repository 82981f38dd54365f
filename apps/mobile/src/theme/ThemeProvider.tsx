import type { ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from './metrics.ts';
import { FontScaleContext, SchemeContext } from './useTheme.ts';

/** Reads the system's settings once, so that each text and row needs no listener of its own. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <SchemeContext value={useColorScheme() === 'dark' ? 'dark' : 'light'}>
      <FontScaleContext value={Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE.body)}>
        {children}
      </FontScaleContext>
    </SchemeContext>
  );
}
