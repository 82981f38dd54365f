export * from './format.ts';
export * from './typed.ts';
export * from './units.ts';
