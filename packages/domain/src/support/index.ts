export * from './callBack.ts';
export * from './queue.ts';
export * from './routes.ts';
