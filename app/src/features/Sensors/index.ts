export * from './condition';
export * from './endpoints';
export * from './forms';
export * from './linkable';
