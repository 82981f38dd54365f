export * from './acknowledgement.ts';
export * from './change.ts';
export * from './kind.ts';
export * from './registry.ts';
export * from './routes.ts';
export * from './ownShape.ts';
