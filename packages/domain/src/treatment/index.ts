export * from './doseTimes.ts';
export * from './logs.ts';
export * from './routes.ts';
export * from './schedule.ts';
export * from './sites.ts';
export * from './symptoms.ts';
