export * from './joinReads.ts';
export * from './useApi.ts';
export * from './useLogs.ts';
export * from './useMoment.ts';
export * from './useProfile.ts';
export * from './useSchemaForm.ts';
export * from './useSession.ts';
