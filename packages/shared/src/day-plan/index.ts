export * from './spans';
export * from './typed-times';
