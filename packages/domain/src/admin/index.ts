export * from './audit.ts';
export * from './routes.ts';
export * from './staff.ts';
