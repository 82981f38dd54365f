export * from './healthReadings.ts';
export * from './logs.ts';
export * from './measures.ts';
export * from './spans.ts';
export * from './totals.ts';
