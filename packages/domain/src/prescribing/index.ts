export * from './formulary.ts';
export * from './prescription.ts';
export * from './routes.ts';
export * from './versions.ts';
