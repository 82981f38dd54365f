export * from './challenge.ts';
export * from './routes.ts';
