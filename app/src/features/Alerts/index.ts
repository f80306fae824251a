export * from './agenda';
export * from './endpoints';
export * from './hooks';
