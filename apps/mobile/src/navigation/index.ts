export type * from './feature.ts';
export * from './routes.ts';
export * from './Slot.tsx';
