export * from './contract-lines';
export * from './labels';
export * from './visibility';
