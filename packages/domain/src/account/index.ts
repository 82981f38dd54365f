export * from './memberExport.ts';
export * from './routes.ts';
