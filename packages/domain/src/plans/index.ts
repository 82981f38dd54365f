export * from './changes.ts';
export * from './content.ts';
export * from './energy.ts';
export * from './publishing.ts';
export * from './routes.ts';
export * from './targets.ts';
export * from './versions.ts';
