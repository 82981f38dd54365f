export * from './calendar.ts';
export * from './format.ts';
export * from './instant.ts';
export * from './zone.ts';
