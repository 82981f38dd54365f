export * from './rate.ts';
export * from './trend.ts';
export * from './unusual.ts';
