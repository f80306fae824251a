export * from './hooks';
export * from './selectors';
export * from './slice';
