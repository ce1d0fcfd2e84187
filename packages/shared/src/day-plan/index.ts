export * from './typed-times';
