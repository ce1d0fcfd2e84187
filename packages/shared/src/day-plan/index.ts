export * from './changes';
export * from './offers';
export * from './plan-day';
export * from './spans';
export * from './typed-times';
