export * from './colors.ts';
export * from './metrics.ts';
export * from './ThemeProvider.tsx';
export * from './useTheme.ts';
