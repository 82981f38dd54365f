export * from './routes.ts';
export * from './staff.ts';
