export * from './coverage';
export * from './endpoints';
export * from './hooks';
export * from './slice';
