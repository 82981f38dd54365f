export * from './callBack.ts';
export * from './phonePrefix.ts';
export * from './queue.ts';
export * from './routes.ts';
