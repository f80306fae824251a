export * from './saga';
export * from './selectors';
