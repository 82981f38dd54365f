export * from './clinic.ts';
