export * from './logs.ts';
export * from './milestones.ts';
export * from './progress.ts';
export * from './routes.ts';
export * from './typedWeight.ts';
