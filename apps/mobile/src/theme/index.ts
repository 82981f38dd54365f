export * from './colors.ts';
export * from './metrics.ts';
export * from './useTheme.ts';
