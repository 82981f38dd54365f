export * from './finding.ts';
export * from './flag.ts';
export * from './reconcile.ts';
export * from './routes.ts';
export * from './weightRules.ts';
export * from './worklist.ts';
