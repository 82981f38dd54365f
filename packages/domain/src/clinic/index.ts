export * from './clinic.ts';
export * from './typedClinic.ts';
