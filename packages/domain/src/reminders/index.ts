export * from './logs.ts';
export * from './plan.ts';
