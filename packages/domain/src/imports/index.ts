export * from './answers.ts';
export * from './readWeightHistory.ts';
