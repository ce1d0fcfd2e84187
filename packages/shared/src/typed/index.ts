export * from './break';
export * from './clock-time';
export * from './names';
export * from './plain-text';
export * from './search';
