export * from './client.ts';
export * from './events.ts';
export * from './fields.ts';
export * from './health.ts';
export * from './problem.ts';
export * from './route.ts';
export * from './phone.ts';
