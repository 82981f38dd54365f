export * from './bmi.ts';
export * from './edit.ts';
export * from './goal.ts';
export * from './profile.ts';
export * from './routes.ts';
export * from './typedHeight.ts';
