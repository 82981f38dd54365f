export * from './alternatives.ts';
export * from './food.ts';
export { bundledFood } from './foods/index.ts';
export * from './logs.ts';
export * from './nutrients.ts';
export * from './routes.ts';
export * from './search.ts';
