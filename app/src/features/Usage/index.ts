export * from './coverage';
export * from './endpoints';
export * from './hooks';
export * from './ranking';
export * from './slice';
