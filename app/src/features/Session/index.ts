export * from './endpoints';
export * from './hooks';
export * from './saga';
export * from './slice';
